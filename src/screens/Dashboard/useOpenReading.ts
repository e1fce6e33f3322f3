import { useNavigation } from '@react-navigation/native';

import { CALCULATOR_DIRECTIONS } from '../../services/chemistry/dosing/adjustments';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { GuidanceKind } from '../../services/logbook/water/guidanceKinds';
import type { TabScreenProps } from '../navigation/routes';
import type { DashboardSnapshot } from './snapshot';

const CLEANUP_KINDS: readonly GuidanceKind[] = [
  'shock',
  'replaceWaterBeforeShock',
  'cleanupRunning',
];

/** Returns a function that opens the screen where a parameter's guidance can be acted on. */
export function useOpenReading({
  pool,
  assessment,
}: DashboardSnapshot): (parameter: MeasuredParameter) => void {
  const navigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>();
  const poolId = pool.id;

  return (parameter) => {
    const guidance = assessment.guidance.find((item) => item.parameter === parameter);
    if (!assessment.states[parameter].measured || guidance?.category === 'retest') {
      navigation.navigate('TestEditor', { poolId, initialParameter: parameter });
    } else if (!guidance) {
      navigation.navigate('Graphs', { parameter });
    } else if (CLEANUP_KINDS.includes(guidance.kind)) {
      navigation.navigate('Cleanup', { poolId });
    } else if (guidance.category === 'action' && CALCULATOR_DIRECTIONS[parameter]) {
      const direction = guidance.kind === 'raise' ? 'up' : 'down';
      navigation.navigate('Calculator', { poolId, parameter, direction });
    } else {
      navigation.navigate('GuideArticle', { poolId, topic: parameter });
    }
  };
}
