import type { ReactNode } from 'react';

import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ChlorineCurve } from '../../components/ChlorineCurve/ChlorineCurve';
import { formatRangeSummary, RangeBar } from '../../components/RangeBar/RangeBar';
import { useFormat } from '../../hooks/useFormat';
import type { DashboardSnapshot } from './snapshot';

/** FC against CYA, or bromine against its range, which does not depend on CYA. */
export function SanitizerChart({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const {
    pool,
    assessment: { states },
  } = snapshot;
  const format = useFormat();

  if (pool.sanitizer === 'bromine') {
    const { parameter, target, measured } = states.bromine;
    const bar = { parameter, range: target, value: measured?.value, offScale: measured?.offScale };
    return (
      <Stack gap="sm" padding="lg">
        <Text variant="label">{format.t('dashboard.quality.bromine')}</Text>
        <RangeBar {...bar} />
        <Text variant="caption">{formatRangeSummary(bar, format)}</Text>
      </Stack>
    );
  }

  const fc = states.fc.measured;
  const cya = states.cya.measured;
  return (
    <Stack gap="sm" padding="lg">
      <Text variant="label">{format.t('dashboard.quality.chlorine')}</Text>
      <ChlorineCurve
        pool={pool}
        reading={
          fc && cya && { cya: cya.value, fc: fc.value, status: fc.status, offScale: fc.offScale }
        }
      />
    </Stack>
  );
}
