import { useEffect, useMemo, useRef, useState } from 'react';

import { toggleSign } from '../../../components/NumberField';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { ReadingInput } from '../../services/logbook/records/testDraft';
import type { TestEntrySettings } from '../../services/logbook/records/testEntrySettings';
import { BLANK_INPUT, getSampleSize } from './readingInput';
import type { ReadingInputs, TestForm } from './testForm';

/** Long enough that the "7" of "7.5" does not flash Low. */
const SETTLE_DELAY_MS = 800;

/** Keeps its identity while the user types, so that memoized rows and keys do not re-render. */
export interface ReadingCommands {
  /** Null closes the keypad. The first edit of an activated row replaces its text. */
  activateRow: (parameter: MeasuredParameter | null) => void;
  editText: (parameter: MeasuredParameter, getText: (text: string) => string) => void;
  negateText: (parameter: MeasuredParameter) => void;
  updateInput: (parameter: MeasuredParameter, update: Partial<ReadingInput>) => void;
}

export interface ReadingEditor {
  activeParameter: MeasuredParameter | null;
  /** The inputs as of the last pause in typing or change of row. */
  settledInputs: ReadingInputs;
  commands: ReadingCommands;
}

export function useReadingEditor(
  { getValues, setValue, getFieldState, clearErrors }: TestForm,
  settings: TestEntrySettings,
  initialParameter: MeasuredParameter | null,
): ReadingEditor {
  const [activeParameter, setActiveParameter] = useState(initialParameter);
  // Copied, because the form mutates its values.
  const [settledInputs, setSettledInputs] = useState(() => ({ ...getValues('readings') }));
  const isReplacingRef = useRef(true);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const commands = useMemo<ReadingCommands>(() => {
    function settleInputs(): void {
      clearTimeout(timeoutRef.current);
      setSettledInputs({ ...getValues('readings') });
    }

    function setInput(parameter: MeasuredParameter, input: ReadingInput): void {
      setValue(`readings.${parameter}`, input, { shouldDirty: true });
      if (getFieldState('readings').invalid) clearErrors();
    }

    function editText(parameter: MeasuredParameter, getText: (text: string) => string): void {
      const input = getValues(`readings.${parameter}`);
      const isNewInput = isReplacingRef.current || input.text === '';
      const text = getText(isNewInput ? '' : input.text);
      const sampleSizeMl = isNewInput ? getSampleSize(parameter, settings) : input.sampleSizeMl;
      setInput(parameter, text === '' ? BLANK_INPUT : { ...BLANK_INPUT, text, sampleSizeMl });
      isReplacingRef.current = false;
      clearTimeout(timeoutRef.current);
      timeoutRef.current = setTimeout(settleInputs, SETTLE_DELAY_MS);
    }

    return {
      editText,
      activateRow(parameter) {
        isReplacingRef.current = true;
        setActiveParameter(parameter);
        settleInputs();
      },
      negateText(parameter) {
        editText(parameter, () => toggleSign(getValues(`readings.${parameter}`).text));
      },
      updateInput(parameter, update) {
        isReplacingRef.current = true;
        setInput(parameter, { ...getValues(`readings.${parameter}`), ...update });
        settleInputs();
      },
    };
  }, [clearErrors, getFieldState, getValues, setValue, settings]);

  return { activeParameter, settledInputs, commands };
}
