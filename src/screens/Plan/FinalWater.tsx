import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { RangeBar } from '../../components/RangeBar/RangeBar';
import { useFormat } from '../../hooks/useFormat';
import { listAssumptions } from '../../services/chemistry/dosing/doseOutcome';
import { formatAssumptions } from '../../services/i18n/assumptionText';
import { formatTestReading } from '../../services/i18n/testReadingText';
import { formatEstimateWithUnit } from '../../services/i18n/waterText';
import type { Plan } from '../../services/logbook/plan/createPlan';
import { listFinalValues } from '../../services/logbook/plan/finalValues';
import type { Pool } from '../../services/logbook/records/pool';
import type { WaterAssessment } from '../../services/logbook/water/assessWater';

interface FinalWaterProps {
  plan: Plan;
  assessment: WaterAssessment;
  pool: Pool;
}

export function FinalWater({ plan, assessment, pool }: FinalWaterProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const finalValues = listFinalValues(plan, assessment.states);
  if (finalValues.length === 0) return null;
  return (
    <Section
      title={t('plan.finalWater.title')}
      footnote={formatAssumptions(listAssumptions(assessment.expectedWater, pool), format)}
    >
      {finalValues.map(({ parameter, measuredValue, finalValue }) => {
        const offScale = assessment.states[parameter].measured?.offScale;
        return (
          <ListRow
            key={parameter}
            title={t(`parameters.name.${parameter}`)}
            value={t('plan.finalWater.change', {
              before: formatTestReading({ parameter, value: measuredValue, offScale }, format),
              after: formatEstimateWithUnit(parameter, finalValue, format),
            })}
          >
            <RangeBar
              parameter={parameter}
              range={plan.finalTargets[parameter]}
              value={measuredValue}
              offScale={offScale}
              expectedValue={finalValue}
            />
          </ListRow>
        );
      })}
    </Section>
  );
}
