import { render, screen } from '@testing-library/react-native';

import { List } from './List';

jest.useFakeTimers();

function createList(items: number[]) {
  return <List data={items} renderItem={() => null} />;
}

test('a late layout event of a removed item does not throw', () => {
  render(createList([1, 2, 3]));
  const { onLayout } = screen.getAllByTestId('list-cell')[2].props;
  screen.rerender(createList([1]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});
