import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { formatSwimWarning } from '../../services/i18n/waterText';
import type { DashboardSnapshot } from './snapshot';

const TONES = { doNotSwim: 'danger', caution: 'warning' } as const;

/** One notice with every reason, at the level of the most serious. */
export function SwimWarnings({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { assessment, now } = snapshot;
  const format = useFormat();
  const level = assessment.swimWarnings[0]?.level;
  if (!level) return null;
  return (
    <Notice
      tone={TONES[level]}
      title={format.t(`dashboard.swim.level.${level}`)}
      message={assessment.swimWarnings
        .map((warning) => formatSwimWarning(warning, format, now))
        .join('\n')}
    />
  );
}
