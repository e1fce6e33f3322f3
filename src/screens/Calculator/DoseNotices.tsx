import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { formatPendingRetest } from '../../services/i18n/waterText';
import { listDoseCautions } from '../../services/logbook/calculator/doseCautions';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import type { DoseState } from './doseState';
import { MixingNotice } from './MixingNotice';
import type { WaterInputs } from './useWaterInputs';

interface DoseNoticesProps {
  catalog: ProductCatalog;
  water: WaterInputs;
  dose: DoseState;
}

/** What must be read before acting on a calculated amount. */
export function DoseNotices({ catalog, water, dose }: DoseNoticesProps): ReactNode {
  const format = useFormat();
  const now = useNow();
  const { parameter, direction, target, pendingRetest, result } = dose;
  if (target === undefined || (result.kind !== 'dose' && result.kind !== 'replacement'))
    return null;

  const { measured } = water.assessment.states[parameter];
  const cautions = listDoseCautions({
    pool: water.pool,
    parameter,
    direction,
    target,
    cya: water.readings.cya,
    loggedReading: parameter in water.typedTexts ? undefined : measured,
  });
  return (
    <>
      {result.kind === 'dose' && <MixingNotice catalog={catalog} product={result.product} />}
      {pendingRetest && (
        <Notice
          tone="warning"
          title={format.t('calculator.alreadyTreated')}
          message={formatPendingRetest(pendingRetest, format, now)}
        />
      )}
      {cautions.map((caution) => (
        <Notice key={caution} message={format.t(`calculator.caution.${caution}`)} />
      ))}
    </>
  );
}
