import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Key } from '../../../components/keypad/Key';
import { Keypad } from '../../../components/keypad/Keypad';
import { KeypadTabs } from '../../../components/keypad/KeypadTabs';
import { useFormat } from '../../hooks/useFormat';
import { STRIP_VALUES } from '../../services/chemistry/testKits';
import { TEST_METHODS } from '../../services/logbook/records/testEntrySettings';
import { DigitKeys } from './DigitKeys';
import { ModifierKey } from './ModifierKey';
import type { ReadingEditor } from './readingEditor';
import { getSampleSize } from './readingInput';
import { StripKeys } from './StripKeys';

const MethodTabs = memo(function MethodTabs({ editor }: { editor: ReadingEditor }): ReactNode {
  const { t } = useFormat();
  const method = useStore(editor.store, (state) => state.settings.method);
  return (
    <KeypadTabs
      label={t('testEditor.methodLabel')}
      options={TEST_METHODS.map((value) => ({ value, label: t(`testEditor.method.${value}`) }))}
      value={method}
      onChange={editor.selectMethod}
    />
  );
});

interface ReadingKeypadProps {
  editor: ReadingEditor;
  onSave: () => void;
}

export function ReadingKeypad({ editor, onSave }: ReadingKeypadProps): ReactNode {
  const { t } = useFormat();
  const parameter = useStore(editor.store, (state) => state.activeParameter);
  const firstParameter = useStore(editor.store, (state) => state.parameters[0]);
  const settings = useStore(editor.store, (state) => state.settings);
  if (!parameter) return null;

  return (
    <Keypad
      tabs={<MethodTabs editor={editor} />}
      modifierKey={<ModifierKey key={parameter} editor={editor} parameter={parameter} />}
      topKey={<Key variant="action" label={t('common.save')} onPress={onSave} />}
      middleKey={
        <Key
          variant="word"
          label={t('common.back')}
          isDisabled={parameter === firstParameter}
          onPress={() => editor.moveActiveRow(-1)}
        />
      }
      bottomKey={
        <Key
          variant="primary"
          label={t('testEditor.keys.next')}
          onPress={() => editor.moveActiveRow(1)}
        />
      }
    >
      {settings.method === 'strip' && STRIP_VALUES[parameter] ? (
        <StripKeys editor={editor} parameter={parameter} />
      ) : (
        <DigitKeys editor={editor} sampleSizeMl={getSampleSize(parameter, settings)} />
      )}
    </Keypad>
  );
}
