import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/Screen';
import { SPACING } from '../../../components/theme/tokens';
import { PoolBar } from '../../components/PoolBar';
import { useCareItems } from '../../hooks/useCareItems';
import { useNow } from '../../hooks/useNow';
import { useActivePool, usePoolLog } from '../../hooks/usePools';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import type { TabScreenProps } from '../navigation/routes';
import { Agenda } from './Agenda';
import { DeferredSections } from './DeferredSections';
import { QuickActions } from './QuickActions';
import { SwimWarnings } from './SwimWarnings';
import { UpperReadings } from './UpperReadings';
import { useScrollReset } from './useScrollReset';
import { VerdictHeader } from './VerdictHeader';

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactNode {
  const pool = useActivePool();
  const assessment = useWaterAssessment(pool);
  const now = useNow();
  const careItems = useCareItems(pool);
  const snapshot = { pool, assessment, careItems, now };

  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const latestAddition = usePoolLog(pool.id).additions.at(-1);
  // Another pool, test or dose changes the verdict and the swim warning, which must be in view.
  useScrollReset(scrollRef, [pool.id, assessment.latestTest?.id, latestAddition?.id].join());

  return (
    <Screen
      layout="fixed"
      header={<PoolBar pool={pool} onPress={() => navigation.navigate('PoolSwitcher')} />}
    >
      {/* A bounce would open a gap between the pool bar and the verdict. */}
      <ScrollView ref={scrollRef} bounces={false} contentContainerStyle={styles.content}>
        <VerdictHeader snapshot={snapshot} />
        <View style={styles.actions}>
          <QuickActions poolId={pool.id} />
          <SwimWarnings snapshot={snapshot} />
        </View>
        <Agenda snapshot={snapshot} />
        <UpperReadings snapshot={snapshot} />
        <DeferredSections snapshot={snapshot} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.md },
});
