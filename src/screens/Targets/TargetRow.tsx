import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import type { Parameter } from '../../services/chemistry/parameters';
import type { Target, TargetSource } from '../../services/chemistry/targets/resolveTargets';
import type { Formatter } from '../../services/i18n/formatter';
import { formatBoundWithUnit } from '../../services/i18n/waterText';

interface TargetRowProps {
  parameter: Parameter;
  target: Target;
  onPress: () => void;
}

function formatSource(source: TargetSource, format: Formatter): string | undefined {
  if (source.kind === 'preset') return undefined;
  return source.kind === 'cya'
    ? format.t('targets.source.cya', { cya: formatBoundWithUnit('cya', source.cya, format) })
    : format.t(`targets.source.${source.kind}`);
}

export function TargetRow({ parameter, target, onPress }: TargetRowProps): ReactNode {
  const format = useFormat();
  const title = format.t(`parameters.name.${parameter}`);
  if (!target.enabled) return <ListRow title={title} onPress={onPress} />;

  const ideal = format.t('targets.idealValue', {
    value: format.formatBound(parameter, target.ideal),
  });
  return (
    <ListRow
      title={title}
      value={format.formatRange(parameter, target)}
      description={[ideal, formatSource(target.source, format)].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
