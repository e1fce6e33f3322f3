import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import type { Formatter } from '../../services/i18n/formatter';
import { formatEstimateWithUnit } from '../../services/i18n/waterText';
import { type CsiSpan, getWaterInsights } from '../../services/logbook/water/insights';
import type { DashboardSnapshot } from './snapshot';

/** Stabilized water holds hundredths of a ppm, and unstabilized water whole ones. */
function formatActiveChlorine(ppm: number, format: Formatter): string {
  return format.appendUnit('fc', format.formatNumber(Number(ppm.toPrecision(2)), 3));
}

function formatCsiRisks({ coldest, warmest, risks }: CsiSpan, format: Formatter): string {
  const temperatures = {
    coldest: formatEstimateWithUnit('temperature', coldest.temperature, format),
    warmest: formatEstimateWithUnit('temperature', warmest.temperature, format),
  };
  if (risks.length === 0) return format.t('dashboard.insight.csiSpan.harmless', temperatures);
  return risks.map((risk) => format.t(`dashboard.insight.csiSpan.${risk}`, temperatures)).join(' ');
}

export function Insights({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { activeChlorine, phCeiling, csiSpan } = getWaterInsights(
    snapshot.pool,
    snapshot.assessment,
  );
  if (!activeChlorine && !phCeiling && !csiSpan) return null;
  return (
    <Section title={t('dashboard.insight.title')} footnote={t('dashboard.insight.footnote')}>
      {activeChlorine && (
        <ListRow
          title={t('dashboard.insight.activeChlorine.title')}
          value={formatActiveChlorine(activeChlorine.value, format)}
          description={t('dashboard.insight.activeChlorine.text', {
            ideal: formatActiveChlorine(activeChlorine.idealValue, format),
          })}
        />
      )}
      {phCeiling && (
        <ListRow
          title={t('dashboard.insight.phCeiling.title')}
          value={format.formatEstimate('ph', phCeiling.value)}
          description={t(
            phCeiling.isAboveRange
              ? 'dashboard.insight.phCeiling.aboveRange'
              : 'dashboard.insight.phCeiling.notAboveRange',
          )}
        />
      )}
      {csiSpan && (
        <ListRow
          title={t('dashboard.insight.csiSpan.title')}
          value={t('common.range', {
            min: format.formatEstimate('csi', csiSpan.coldest.csi),
            max: format.formatEstimate('csi', csiSpan.warmest.csi),
          })}
          description={formatCsiRisks(csiSpan, format)}
        />
      )}
    </Section>
  );
}
