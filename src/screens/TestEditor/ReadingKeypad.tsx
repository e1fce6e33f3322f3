import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Key } from '../../../components/keypad/Key';
import { Keypad } from '../../../components/keypad/Keypad';
import { KeypadTabs } from '../../../components/keypad/KeypadTabs';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { STRIP_VALUES, TITRATIONS } from '../../services/chemistry/testKits';
import {
  TEST_METHODS,
  type TestEntrySettings,
} from '../../services/logbook/records/testEntrySettings';
import { ModifierKey } from './ModifierKey';
import { appendCharacter, BLANK_INPUT, getSampleSize } from './readingInput';
import type { TestForm } from './testForm';
import type { ReadingCommands } from './useReadingEditor';
import { DigitKeys, StripKeys } from './ValueKeys';

interface ReadingKeypadProps {
  form: TestForm;
  commands: ReadingCommands;
  parameter: MeasuredParameter;
  parameters: readonly MeasuredParameter[];
  settings: TestEntrySettings;
  onChangeSettings: (settings: TestEntrySettings) => void;
  onSave: () => void;
}

export function ReadingKeypad({
  form,
  commands,
  parameter,
  parameters,
  settings,
  onChangeSettings,
  onSave,
}: ReadingKeypadProps): ReactNode {
  const { t } = useTranslation();
  const rowIndex = parameters.indexOf(parameter);
  const sampleSizeMl = getSampleSize(parameter, settings);

  function changeMethod(method: TestEntrySettings['method']): void {
    onChangeSettings({ ...settings, method });
    // The next key must start a new input: a count of drops cannot continue a value in ppm.
    commands.activateRow(parameter);
  }

  function toggleSampleSize(): void {
    const titration = TITRATIONS[parameter];
    if (!titration) return;
    const nextSizeMl = sampleSizeMl === 10 ? 25 : 10;
    const sampleSizesMl = { ...settings.sampleSizesMl, [titration.sample]: nextSizeMl };
    onChangeSettings({ ...settings, sampleSizesMl });
    if (form.getValues(`readings.${parameter}`).sampleSizeMl === null) return;
    commands.updateInput(parameter, { sampleSizeMl: nextSizeMl, confirmedValue: null });
  }

  function selectStripValue(confirmedValue: number, text: string): void {
    commands.updateInput(parameter, { ...BLANK_INPUT, text, confirmedValue });
    const nextPad = parameters.slice(rowIndex + 1).find((next) => STRIP_VALUES[next]);
    commands.activateRow(nextPad ?? parameter);
  }

  return (
    <Keypad
      tabs={
        <KeypadTabs
          label={t('testEditor.methodLabel')}
          options={TEST_METHODS.map((value) => ({ value, label: t(`testEditor.method.${value}`) }))}
          value={settings.method}
          onChange={changeMethod}
        />
      }
      modifierKey={
        <ModifierKey
          key={parameter}
          control={form.control}
          commands={commands}
          parameter={parameter}
        />
      }
      topKey={<Key variant="action" label={t('common.save')} onPress={onSave} />}
      middleKey={
        <Key
          variant="word"
          label={t('common.back')}
          isDisabled={rowIndex === 0}
          onPress={() => commands.activateRow(parameters[rowIndex - 1] ?? null)}
        />
      }
      bottomKey={
        <Key
          variant="primary"
          label={t('testEditor.keys.next')}
          onPress={() => commands.activateRow(parameters[rowIndex + 1] ?? null)}
        />
      }
    >
      {settings.method === 'strip' && STRIP_VALUES[parameter] ? (
        <StripKeys
          parameter={parameter}
          onSelect={selectStripValue}
          onClear={() => commands.updateInput(parameter, BLANK_INPUT)}
        />
      ) : (
        <DigitKeys
          sampleSizeMl={sampleSizeMl}
          onCharacter={(character) =>
            commands.editText(parameter, (text) => appendCharacter(text, character))
          }
          onDelete={() => commands.editText(parameter, (text) => text.slice(0, -1))}
          onToggleSampleSize={toggleSampleSize}
        />
      )}
    </Keypad>
  );
}
