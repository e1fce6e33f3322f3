import { createFormControl } from 'react-hook-form';

import { buildFormatter, buildPool } from '../../../test/builders';
import { createReadingEditor } from './readingEditor';
import { getInitialValues, parseReadings } from './testForm';

const format = buildFormatter();

jest.useFakeTimers();

function createEditor() {
  const form = createFormControl({ defaultValues: getInitialValues('pool-1', undefined, format) });
  form.subscribe({ formState: { values: true }, callback: jest.fn() });
  const editor = createReadingEditor(form, {
    parameters: ['fc', 'temperature', 'tc'],
    activeParameter: 'fc',
    settings: buildPool().testEntry,
  });
  return {
    ...editor,
    typeText: (keys) => [...keys].forEach((key) => editor.editText((text) => text + key)),
    getReadings: () => parseReadings(form.getValues('readings'), format),
  };
}

test('feedback waits for a pause in typing', () => {
  const editor = createEditor();
  editor.typeText('7');
  jest.advanceTimersByTime(500);
  editor.typeText('.5');
  jest.advanceTimersByTime(500);
  expect(editor.store.getState().debouncedInputs.fc.text).toBe('');
  jest.advanceTimersByTime(500);
  expect(editor.store.getState().debouncedInputs.fc.text).toBe('7.5');
});

test('typing in a revisited row replaces its value', () => {
  const editor = createEditor();
  editor.typeText('4');
  editor.moveActiveRow(1);
  editor.moveActiveRow(-1);
  editor.typeText('12');
  expect(editor.getReadings()).toEqual({ fc: 12 });
});

test('changing the method does not reinterpret a typed value', () => {
  const editor = createEditor();
  editor.typeText('6');
  editor.selectMethod('drops');
  editor.toggleSampleSize();
  expect(editor.getReadings()).toEqual({ fc: 6 });
});

test('a value retyped after choosing drops is a count', () => {
  const editor = createEditor();
  editor.typeText('11');
  editor.selectMethod('drops');
  editor.typeText('11');
  expect(editor.getReadings()).toEqual({ fc: 5.5 });
});

test('a strip value advances past the rows that strips do not measure', () => {
  const editor = createEditor();
  editor.selectStripValue('fc', 3, '3');
  expect(editor.store.getState().activeParameter).toBe('tc');
});
