import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { STRIP_VALUES, TITRATIONS } from '../../services/chemistry/testKits';
import type { ReadingInput } from '../../services/logbook/records/testDraft';
import type { TestEntrySettings } from '../../services/logbook/records/testEntrySettings';
import { BLANK_INPUT, getSampleSize } from './readingInput';
import { type ReadingInputs, sortParameters, type TestForm } from './testForm';

/** Long enough that the "7" of "7.5" does not flash Low. */
const DEBOUNCE_DELAY_MS = 800;

interface EditorState {
  /** The rows, in order. */
  parameters: readonly MeasuredParameter[];
  /** Null while the keypad is closed. */
  activeParameter: MeasuredParameter | null;
  settings: TestEntrySettings;
  /** The inputs as of the last pause in typing or change of row. */
  debouncedInputs: ReadingInputs;
}

/** Edits the form's readings. Its state is outside React, so a key re-renders only what changed. */
export interface ReadingEditor {
  store: StoreApi<EditorState>;
  control: TestForm['control'];
  activateRow: (parameter: MeasuredParameter | null) => void;
  /** Moving past the last row closes the keypad. */
  moveActiveRow: (offset: 1 | -1) => void;
  addRow: (parameter: MeasuredParameter) => void;
  /** Edits the active row by default. The first edit of an activated row starts from no text. */
  editText: (getText: (text: string) => string, parameter?: MeasuredParameter | null) => void;
  updateInput: (parameter: MeasuredParameter, update: Partial<ReadingInput>) => void;
  /** Also advances to the next row that strips measure. `value` is in storage units. */
  selectStripValue: (parameter: MeasuredParameter, value: number, text: string) => void;
  selectMethod: (method: TestEntrySettings['method']) => void;
  toggleSampleSize: () => void;
}

export function createReadingEditor(
  form: Pick<TestForm, 'control' | 'getValues' | 'setValue' | 'getFieldState' | 'clearErrors'>,
  initialState: Omit<EditorState, 'debouncedInputs'>,
): ReadingEditor {
  // The form mutates its values.
  const copyInputs = (): ReadingInputs => ({ ...form.getValues('readings') });
  const store = createStore<EditorState>(() => ({
    ...initialState,
    debouncedInputs: copyInputs(),
  }));
  let isReplacing = true;
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;

  function flushInputs(): void {
    clearTimeout(debounceTimeout);
    store.setState({ debouncedInputs: copyInputs() });
  }

  function setInput(parameter: MeasuredParameter, input: ReadingInput): void {
    form.setValue(`readings.${parameter}`, input, { shouldDirty: true });
    if (form.getFieldState('readings').invalid) form.clearErrors();
  }

  function activateRow(activeParameter: MeasuredParameter | null): void {
    isReplacing = true;
    store.setState({ activeParameter });
    flushInputs();
  }

  function updateInput(parameter: MeasuredParameter, update: Partial<ReadingInput>): void {
    setInput(parameter, { ...form.getValues(`readings.${parameter}`), ...update });
    flushInputs();
  }

  return {
    store,
    control: form.control,
    activateRow,
    updateInput,

    moveActiveRow(offset) {
      const { parameters, activeParameter } = store.getState();
      const rowIndex = parameters.findIndex((parameter) => parameter === activeParameter);
      activateRow(parameters[rowIndex + offset] ?? null);
    },

    addRow(parameter) {
      store.setState((state) => ({ parameters: sortParameters([...state.parameters, parameter]) }));
      activateRow(parameter);
    },

    editText(getText, parameter = store.getState().activeParameter) {
      if (!parameter) return;
      const input = form.getValues(`readings.${parameter}`);
      const isNewInput = isReplacing || input.text === '';
      const text = getText(isNewInput ? '' : input.text);
      const sampleSizeMl = isNewInput
        ? getSampleSize(parameter, store.getState().settings)
        : input.sampleSizeMl;
      setInput(parameter, text === '' ? BLANK_INPUT : { ...BLANK_INPUT, text, sampleSizeMl });
      isReplacing = false;
      clearTimeout(debounceTimeout);
      debounceTimeout = setTimeout(flushInputs, DEBOUNCE_DELAY_MS);
    },

    selectStripValue(parameter, value, text) {
      setInput(parameter, { ...BLANK_INPUT, text, confirmedValue: value });
      const { parameters } = store.getState();
      const laterParameters = parameters.slice(parameters.indexOf(parameter) + 1);
      activateRow(laterParameters.find((later) => STRIP_VALUES[later]) ?? parameter);
    },

    selectMethod(method) {
      // A count of drops cannot continue a value in ppm.
      isReplacing = true;
      store.setState(({ settings }) => ({ settings: { ...settings, method } }));
    },

    toggleSampleSize() {
      const { activeParameter, settings } = store.getState();
      const sample = activeParameter && TITRATIONS[activeParameter]?.sample;
      if (!sample) return;
      const sampleSizeMl = settings.sampleSizesMl[sample] === 10 ? 25 : 10;
      const sampleSizesMl = { ...settings.sampleSizesMl, [sample]: sampleSizeMl };
      store.setState({ settings: { ...settings, sampleSizesMl } });
      if (form.getValues(`readings.${activeParameter}`).sampleSizeMl === null) return;
      updateInput(activeParameter, { sampleSizeMl, confirmedValue: null });
    },
  };
}
