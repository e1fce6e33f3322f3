import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { Insights } from './Insights';
import { LowerReadings } from './LowerReadings';
import { Quality } from './Quality';
import type { DashboardSnapshot } from './snapshot';

const Sections = memo(function Sections({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  return (
    <>
      <LowerReadings snapshot={snapshot} />
      <Quality snapshot={snapshot} />
      <Insights snapshot={snapshot} />
    </>
  );
});

/** Everything below the initial viewport, rendered after the rest has painted. */
export function DeferredSections({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const deferredSnapshot = useDeferredValue<DashboardSnapshot | null>(snapshot, null);
  if (!deferredSnapshot) return null;
  // One pool's values must never appear under another's name. Hiding is cheaper than unmounting.
  const isOtherPool = deferredSnapshot.pool.id !== snapshot.pool.id;
  return (
    <View testID="deferred-sections" aria-hidden={isOtherPool} style={isOtherPool && styles.hidden}>
      <Sections snapshot={deferredSnapshot} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
