import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Scrolls to the top when `key` changes. A covered screen ignores scrollTo, so it waits for focus. */
export function useScrollReset(scrollRef: RefObject<ScrollView | null>, key: string): void {
  const handledKeyRef = useRef(key);
  useFocusEffect(
    useCallback(() => {
      if (handledKeyRef.current === key) return;
      handledKeyRef.current = key;
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [key, scrollRef]),
  );
}
