import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds';

/** FlashList's default of two rows would take five layout passes to fill the screen. */
const INITIAL_BATCH = { initialDrawBatchSize: 8 };

/**
 * A cell's layout event can arrive after the list has shrunk, and FlashList then throws outside
 * rendering, which is fatal (Shopify/flash-list#2291).
 */
function reportLayout(onLayout: ViewProps['onLayout'], event: LayoutChangeEvent): void {
  try {
    onLayout?.(event);
  } catch (error) {
    if (!String(error).includes(STALE_INDEX_MESSAGE)) throw error;
  }
}

function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  return <View {...props} testID="list-cell" onLayout={(event) => reportLayout(onLayout, event)} />;
}

/** A list that recycles its rows. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return <FlashList {...props} CellRendererComponent={Cell} overrideProps={INITIAL_BATCH} />;
}
