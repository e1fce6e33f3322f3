import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { SwipeRow } from './SwipeRow';
import { Text } from './Text';

function renderRow(initialId) {
  const onDelete = jest.fn();
  const onPress = jest.fn();
  const createRow = (id) => (
    <SwipeRow
      itemId={id}
      label="Record"
      deleteLabel="Delete"
      revealLabel="Reveal"
      onPress={onPress}
      onDelete={() => onDelete(id)}
    >
      <Text>{id}</Text>
    </SwipeRow>
  );
  render(createRow(initialId));
  return { onDelete, onPress, recycleRow: (id) => screen.rerender(createRow(id)) };
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('an open row closes when it is recycled for another item', async () => {
  const { recycleRow } = renderRow('first');
  await pressButton('Reveal');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  recycleRow('second');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a recycled row deletes its current item', async () => {
  const { onDelete, recycleRow } = renderRow('first');
  await pressButton('Reveal');
  recycleRow('second');
  await pressButton('Reveal');
  await pressButton('Delete');
  expect(onDelete.mock.calls).toEqual([['second']]);
});

test('an open row does not open its item', async () => {
  const { onPress } = renderRow('first');
  await pressButton('Reveal');
  await pressButton('Record');
  expect(onPress).not.toHaveBeenCalled();
});

test('a screen reader deletes through an accessibility action', () => {
  const { onDelete } = renderRow('first');
  fireEvent(screen.getByRole('button', { name: 'Record' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(onDelete.mock.calls).toEqual([['first']]);
});
