import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { useCrossFieldForm } from '../../components/form/useCrossFieldForm';
import { FormScreen } from '../../components/FormScreen';
import { useActions } from '../../hooks/useActions';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { usePool } from '../../hooks/usePools';
import { useUndoToast } from '../../hooks/useUndoToast';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import { isAdvisedParameter } from '../../services/chemistry/targets/presets';
import { resolveTargets } from '../../services/chemistry/targets/resolveTargets';
import {
  type TargetOverride,
  updateTargetOverride,
} from '../../services/chemistry/targets/targetOverrides';
import type { StackScreenProps } from '../navigation/routes';
import { BoundFields } from './BoundFields';
import { ChlorineSourceNotice } from './ChlorineSourceNotice';
import {
  BOUNDS,
  createTargetFormSchema,
  getInitialValues,
  type TargetFormOutput,
  type TargetFormValues,
} from './targetForm';
import { useConfirmIdeal } from './useConfirmIdeal';

export function TargetEditorScreen({
  navigation,
  route,
}: StackScreenProps<'TargetEditor'>): ReactNode {
  const { poolId, parameter } = route.params;
  const format = useFormat();
  const { t } = format;
  const pool = usePool(poolId);
  const { updatePool } = useActions();
  const showUndoToast = useUndoToast();
  const confirmIdeal = useConfirmIdeal(parameter);
  const { states } = useWaterAssessment(pool);
  const target = resolveTargets({ ...pool, cleanup: null }, states.cya.measured?.value)[parameter];

  const form = useCrossFieldForm<TargetFormValues, TargetFormOutput>({
    defaultValues: getInitialValues(parameter, target, format),
    createSchema: () => createTargetFormSchema(parameter, target, format),
  });
  const { isSaving, saveAndExit } = useFormExit(form.formState.isDirty);

  function writeOverride(update: TargetOverride): Promise<void> {
    return updatePool(poolId, (storedPool) => ({
      targetOverrides: updateTargetOverride(storedPool, parameter, update),
    }));
  }

  async function saveTarget({ enabled, ...range }: TargetFormOutput): Promise<void> {
    if (range.ideal !== target.ideal && !(await confirmIdeal(range.ideal))) return;
    // An unedited range keeps following the preset and CYA.
    const isRangeEdited = BOUNDS.some((bound) => range[bound] !== target[bound]);
    await saveAndExit(() => writeOverride(isRangeEdited ? { enabled, range } : { enabled }));
  }

  function resetRange(): Promise<void> {
    const range = pool.targetOverrides[parameter]?.range;
    return saveAndExit(async () => {
      await writeOverride({ range: undefined });
      showUndoToast(t('targets.resetDone'), () => writeOverride({ range }));
    });
  }

  return (
    <FormScreen
      title={t(`parameters.name.${parameter}`)}
      pool={pool}
      layout="flush"
      onClose={navigation.goBack}
      isSaving={isSaving}
      onSave={form.handleSubmit(saveTarget)}
    >
      <Section>
        <Controller
          control={form.control}
          name="enabled"
          render={({ field }) => (
            <SwitchRow
              title={t('targets.enabled')}
              description={t('targets.enabledHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Stack gap="lg" padding="lg">
        {states[parameter].target.source.kind === 'cleanup' && (
          <Notice message={t('targets.notice.cleanup')} />
        )}
        {parameter === 'fc' && isAdvisedParameter('fc', pool.sanitizer) && (
          <ChlorineSourceNotice source={target.source} />
        )}
        <BoundFields
          control={form.control}
          parameter={parameter}
          recommended={target.recommended}
        />
        {target.source.kind === 'user' && (
          <Button label={t('targets.reset')} onPress={resetRange} />
        )}
      </Stack>
    </FormScreen>
  );
}
