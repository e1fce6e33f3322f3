import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import type { TargetSource } from '../../services/chemistry/targets/resolveTargets';
import { formatBoundWithUnit } from '../../services/i18n/waterText';

/** Says whether the everyday FC range follows CYA. */
export function ChlorineSourceNotice({ source }: { source: TargetSource }): ReactNode {
  const format = useFormat();
  const { t } = format;
  if (source.kind === 'user')
    return <Notice tone="warning" message={t('targets.notice.ignoresCya')} />;
  if (source.kind !== 'cya') return <Notice message={t('targets.notice.awaitsCya')} />;
  return (
    <Notice
      message={t('targets.notice.followsCya', {
        cya: formatBoundWithUnit('cya', source.cya, format),
      })}
    />
  );
}
