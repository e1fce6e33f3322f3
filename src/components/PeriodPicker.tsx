import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '../../components/Segmented';
import { GRAPH_PERIODS, type GraphPeriod } from '../services/logbook/series/periods';

interface PeriodPickerProps {
  value: GraphPeriod;
  onChange: (period: GraphPeriod) => void;
}

export function PeriodPicker(props: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      isCompact
      label={t('graphs.periodLabel')}
      options={GRAPH_PERIODS.map((value) => ({ value, label: t(`graphs.period.${value}`) }))}
      {...props}
    />
  );
}
