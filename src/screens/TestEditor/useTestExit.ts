import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useFormat } from '../../hooks/useFormat';
import { useFormExit } from '../../hooks/useFormExit';
import { useSaveEntry } from '../../hooks/useSaveEntry';
import { useServices } from '../../hooks/useServices';
import { applyEntryDetails } from '../../services/logbook/entryDetails';
import type { WaterTest } from '../../services/logbook/records/entries';
import type { StackScreenProps } from '../navigation/routes';
import { createWaterTest, type TestForm, type TestFormValues } from './testForm';
import { useDraftWriter } from './useDraftWriter';
import type { FormSetup } from './useFormSetup';

interface TestExit {
  isSaving: boolean;
  saveTest: (values: TestFormValues) => Promise<void>;
  deleteTest: (test: WaterTest) => Promise<void>;
}

/** Updates in a transition: it re-renders the whole stack, which would delay the first key. */
function useIsDirty({ subscribe }: TestForm): boolean {
  const [isDirty, setIsDirty] = useState(false);
  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback: (state) => startTransition(() => setIsDirty(state.isDirty ?? false)),
      }),
    [subscribe],
  );
  return isDirty;
}

/** Handles saving, deleting and closing the form, and persists its draft. */
export function useTestExit(
  navigation: StackScreenProps<'TestEditor'>['navigation'],
  form: TestForm,
  setup: FormSetup,
  hasRestoredDraft: boolean,
): TestExit {
  const format = useFormat();
  const { clock } = useServices();
  const deleteEntry = useDeleteEntry();
  const saveEntry = useSaveEntry();
  const { poolId } = setup.values.details;
  const draftWriter = useDraftWriter(form, poolId, setup.draftStatus !== 'unused');
  const hasUnsavedInput = useIsDirty(form) || hasRestoredDraft;
  const { isSaving, saveAndExit } = useFormExit(hasUnsavedInput, draftWriter.discardDraft);

  function exitAfterSave(): void {
    const isFullNewTest = !setup.test && !setup.isLimited;
    const previousRoute = navigation.getState().routes.at(-2);
    const isOpenedFromOtherTab =
      previousRoute?.name === 'Home' &&
      (getFocusedRouteNameFromRoute(previousRoute) ?? 'Dashboard') !== 'Dashboard';
    // popTo with a nested screen renders the navigators twice, so goBack is used where it suffices.
    if (isFullNewTest && isOpenedFromOtherTab) navigation.popTo('Home', { screen: 'Dashboard' });
    else navigation.goBack();
  }

  return {
    isSaving,
    saveTest({ readings, details }) {
      const entry = applyEntryDetails(details, setup.test, clock.getTime());
      const test = createWaterTest(entry, readings, format);
      return saveAndExit(
        () => (setup.test ? saveEntry('tests', test, setup.test) : draftWriter.saveTest(test)),
        exitAfterSave,
      );
    },
    deleteTest: (test) => saveAndExit(() => deleteEntry('tests', test)),
  };
}
