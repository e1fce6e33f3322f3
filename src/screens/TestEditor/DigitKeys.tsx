import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';

import { Key } from '../../../components/keypad/Key';
import { KeyGrid } from '../../../components/keypad/Keypad';
import { useFormat } from '../../hooks/useFormat';
import type { SampleSizeMl } from '../../services/chemistry/testKits';
import type { ReadingEditor } from './readingEditor';
import { appendCharacter } from './readingInput';

const NONZERO_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

interface DigitKeysProps {
  editor: ReadingEditor;
  /** Set for a count of drops, where the sample size replaces the decimal mark. */
  sampleSizeMl: SampleSizeMl | null;
}

export const DigitKeys = memo(function DigitKeys({
  editor,
  sampleSizeMl,
}: DigitKeysProps): ReactNode {
  const { t, decimalMark, formatAmount } = useFormat();
  const sample = sampleSizeMl && formatAmount({ amount: sampleSizeMl, unit: 'ml' });

  function renderKey(character: string): ReactNode {
    return (
      <Key
        key={character}
        label={character}
        onPress={() => editor.editText((text) => appendCharacter(text, character))}
      />
    );
  }

  return (
    <KeyGrid>
      {NONZERO_DIGITS.map(renderKey)}
      {sample ? (
        <Key
          variant="word"
          label={sample}
          accessibilityLabel={t('testEditor.drops.changeSample', { sample })}
          onPress={editor.toggleSampleSize}
        />
      ) : (
        renderKey(decimalMark)
      )}
      {renderKey('0')}
      <Key
        icon={Delete}
        label={t('testEditor.keys.erase')}
        onPress={() => editor.editText((text) => text.slice(0, -1))}
      />
    </KeyGrid>
  );
});
