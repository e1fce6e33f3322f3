import type { ReactNode } from 'react';

import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { DERIVED_PARAMETERS } from '../../services/chemistry/parameters';
import { getSanitizerParameter } from '../../services/chemistry/targets/presets';
import { SanitizerChart } from './SanitizerChart';
import { SaturationIndices } from './SaturationIndices';
import type { DashboardSnapshot } from './snapshot';

export function Quality({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { t } = useFormat();
  const { targets, latestTest } = snapshot.assessment;
  const indices = DERIVED_PARAMETERS.filter((parameter) => targets[parameter].enabled);
  const hasSanitizer = targets[getSanitizerParameter(snapshot.pool.sanitizer)].enabled;
  if (!latestTest || (indices.length === 0 && !hasSanitizer)) return null;
  return (
    <Section title={t('dashboard.quality.title')}>
      {indices.length > 0 && <SaturationIndices snapshot={snapshot} parameters={indices} />}
      {hasSanitizer && <SanitizerChart snapshot={snapshot} />}
    </Section>
  );
}
