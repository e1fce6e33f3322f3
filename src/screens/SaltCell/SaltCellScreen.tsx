import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { StackScreen } from '../../components/StackScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { usePool } from '../../hooks/usePools';
import { useWaterInput } from '../../hooks/useWaterInput';
import { estimateCellDemand } from '../../services/logbook/forecast/chlorineForecast';
import {
  applyCellSetup,
  type CellAdvice,
  type CellSetup,
  getCellAdvice,
} from '../../services/logbook/saltCell/cellOutput';
import { createWaterHistory } from '../../services/logbook/water/waterHistory';
import type { StackScreenProps } from '../navigation/routes';
import { CellAdviceCard } from './CellAdviceCard';
import { SaltCellFields } from './SaltCellFields';
import {
  createSaltCellSchema,
  getInitialValues,
  type SaltCellFormValues,
  type SaltCellInput,
} from './saltCellForm';

export function SaltCellScreen({ navigation, route }: StackScreenProps<'SaltCell'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const actions = useActions();
  const pool = usePool(route.params.poolId);
  const waterInput = useWaterInput(pool);
  const [learnedLoss] = useState(() => estimateCellDemand(createWaterHistory(waterInput)));

  const { control, formState, handleSubmit } = useCrossFieldForm<SaltCellFormValues, SaltCellInput>(
    {
      defaultValues: getInitialValues(pool.saltCell, learnedLoss, format),
      mode: 'onTouched',
      createSchema: (values) => createSaltCellSchema(values, format),
    },
  );
  const { isDirty, dirtyFields } = formState;
  const { isSaving, saveAndExit } = useFormExit(isDirty);
  const input = useWatch({
    control,
    compute: (values) => createSaltCellSchema(values, format).safeParse(values).data ?? null,
  });
  const advice =
    input && input.dailyLoss !== null
      ? getCellAdvice(input.setup, input.dailyLoss, pool.volumeLitres)
      : null;
  const isChangeAdvised =
    advice &&
    (advice.outputPct !== input?.setup.outputPct || advice.pumpHours !== input.setup.pumpHours);

  /** Stores `typedSetup`, with the output and pump hours that the cell runs at from now on. */
  function saveSetup(
    typedSetup: CellSetup,
    { outputPct, pumpHours }: CellSetup | CellAdvice,
  ): Promise<void> {
    const previous = pool.saltCell ?? { ...typedSetup, earlierOutputs: [] };
    // The field shows a rounded conversion, which must not replace the stored rating.
    const isRatingEdited = dirtyFields.modelId || dirtyFields.ratedOutput || dirtyFields.outputUnit;
    const { modelId, ratedGramsPerHour } = isRatingEdited ? typedSetup : previous;
    const saltCell = applyCellSetup(
      previous,
      { modelId, ratedGramsPerHour, outputPct, pumpHours },
      waterInput.now,
    );
    return saveAndExit(() => actions.updatePool(pool.id, () => ({ saltCell })));
  }

  const footer = (
    <ButtonRow>
      <Button
        variant={isChangeAdvised ? 'outline' : 'action'}
        label={isChangeAdvised ? t('saltCell.keep') : t('common.save')}
        isBusy={isSaving}
        onPress={handleSubmit(({ setup }) => saveSetup(setup, setup))}
      />
      {isChangeAdvised && (
        <Button
          variant="action"
          label={t('saltCell.apply', { percent: format.formatPercent(advice.outputPct) })}
          isBusy={isSaving}
          onPress={handleSubmit(({ setup }) => saveSetup(setup, advice))}
        />
      )}
    </ButtonRow>
  );
  return (
    <StackScreen
      avoidsKeyboard
      title={t('more.link.SaltCell')}
      pool={pool}
      onClose={navigation.goBack}
      footer={footer}
    >
      <SaltCellFields control={control} learnedLoss={learnedLoss} />
      {advice ? <CellAdviceCard advice={advice} /> : <Notice message={t('saltCell.incomplete')} />}
    </StackScreen>
  );
}
