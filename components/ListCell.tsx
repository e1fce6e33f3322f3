import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds';

/**
 * Every FlashList's `CellRendererComponent`. A cell's layout event can arrive after the list has
 * shrunk, and FlashList then throws outside rendering, which is fatal (Shopify/flash-list#2291).
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  function reportLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes(STALE_INDEX_MESSAGE)) throw error;
    }
  }

  return <View {...props} onLayout={reportLayout} />;
}
