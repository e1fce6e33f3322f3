import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ListCell } from './ListCell';

jest.useFakeTimers();

function createList(items: number[]) {
  return <FlashList data={items} renderItem={() => null} CellRendererComponent={ListCell} />;
}

test('a late layout event of a removed item does not throw', () => {
  render(createList([1, 2, 3]));
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[2].findByType(View).props;
  screen.rerender(createList([1]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});
