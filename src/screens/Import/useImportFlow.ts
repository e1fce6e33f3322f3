import { useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import type { ImportDraft } from '../../services/exchange/exchangeService';
import type { ImportChoices } from '../../services/exchange/import/previewImport';
import type { ImportRefusal } from '../../services/exchange/importError';
import type { TaskOptions } from '../../services/scheduling/timeSlicing';

type ImportStep =
  | { kind: 'start'; refusal?: ImportRefusal }
  | { kind: 'preview'; draft: ImportDraft }
  | { kind: 'done'; draft: ImportDraft };

interface ImportFlow {
  step: ImportStep;
  setStep: (step: ImportStep) => void;
  /** From 0 to 1 while a file is being read, or else null. */
  progress: number | null;
  cancelReading: () => void;
  chooseFile: () => Promise<void>;
  reviseDraft: (draft: ImportDraft, choices: ImportChoices) => Promise<void>;
}

/** A cancelled picker or task leaves the current step as it is. */
export function useImportFlow(currentPoolId: string): ImportFlow {
  const { exchange } = useServices();
  const format = useFormat();
  const { progress, runTask, cancelTask } = useTask();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const request = { currentPoolId, format };

  async function loadDraft(
    task: (options: TaskOptions) => Promise<ImportDraft | null>,
  ): Promise<void> {
    try {
      const draft = await runTask(task);
      if (draft) setStep({ kind: 'preview', draft });
    } catch (error) {
      setStep({ kind: 'start', refusal: exchange.getImportRefusal(error) });
    }
  }

  return {
    step,
    setStep,
    progress,
    cancelReading: cancelTask,
    chooseFile: () => loadDraft((options) => exchange.pickImport(request, options)),
    reviseDraft: (draft, choices) =>
      loadDraft((options) => exchange.previewDraft({ ...draft, choices }, request, options)),
  };
}
