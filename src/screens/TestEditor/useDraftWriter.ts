import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import type { WaterTest } from '../../services/logbook/records/entries';
import type { TestDraft } from '../../services/logbook/records/testDraft';
import { createDraft } from './draft';
import type { TestForm } from './testForm';

const WRITE_DELAY_MS = 400;

interface DraftWriter {
  /** Stores `test` and deletes the draft in one transaction. */
  saveTest: (test: WaterTest) => Promise<void>;
  discardDraft: () => void;
}

/** Stores the form as the pool's draft after each pause, and when the app leaves the foreground. */
export function useDraftWriter(form: TestForm, poolId: string, isEnabled: boolean): DraftWriter {
  const { subscribe, getValues } = form;
  const format = useFormat();
  const { actions, clock } = useServices();
  const runWrite = useWrite();
  // Stops a delayed write from recreating a draft that was saved or discarded.
  const isClosedRef = useRef(false);

  const writeDraft = useCallback(
    (draft: TestDraft | undefined) => {
      if (!isEnabled || isClosedRef.current) return;
      void runWrite(() =>
        actions.updateDeviceState((state) => {
          const testDrafts = { ...state.testDrafts };
          if (draft) testDrafts[poolId] = draft;
          else delete testDrafts[poolId];
          return { testDrafts };
        }),
      );
    },
    [actions, isEnabled, poolId, runWrite],
  );

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function flushDraft(): void {
      if (timeout === undefined) return;
      clearTimeout(timeout);
      timeout = undefined;
      writeDraft(createDraft(getValues(), clock.getTime(), format));
    }

    const unsubscribe = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timeout);
        timeout = setTimeout(flushDraft, WRITE_DELAY_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', flushDraft);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushDraft();
    };
  }, [clock, format, getValues, subscribe, writeDraft]);

  return {
    async saveTest(test) {
      isClosedRef.current = true;
      try {
        if (isEnabled) await actions.saveDraftedTest(test);
        else await actions.saveRecords({ tests: [test] });
      } catch (error) {
        isClosedRef.current = false;
        throw error;
      }
    },
    discardDraft() {
      writeDraft(undefined);
      isClosedRef.current = true;
    },
  };
}
