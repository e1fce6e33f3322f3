import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';

import { Key } from '../../../components/keypad/Key';
import { KeyGrid } from '../../../components/keypad/Keypad';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { type SampleSizeMl, STRIP_VALUES } from '../../services/chemistry/testKits';
import {
  convertToDisplayValue,
  getDisplayDecimals,
} from '../../services/chemistry/unitPreferences';
import { roundToDecimals } from '../../services/chemistry/units';

const NONZERO_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

interface DigitKeysProps {
  /** Set for a count of drops, where the sample size replaces the decimal mark. */
  sampleSizeMl: SampleSizeMl | null;
  onCharacter: (character: string) => void;
  onDelete: () => void;
  onToggleSampleSize: () => void;
}

export function DigitKeys({
  sampleSizeMl,
  onCharacter,
  onDelete,
  onToggleSampleSize,
}: DigitKeysProps): ReactNode {
  const { t, decimalMark, formatAmount } = useFormat();
  const sample = sampleSizeMl && formatAmount({ amount: sampleSizeMl, unit: 'ml' });

  function renderKey(character: string): ReactNode {
    return <Key key={character} label={character} onPress={() => onCharacter(character)} />;
  }

  return (
    <KeyGrid>
      {NONZERO_DIGITS.map(renderKey)}
      {sample ? (
        <Key
          variant="word"
          label={sample}
          accessibilityLabel={t('testEditor.drops.changeSample', { sample })}
          onPress={onToggleSampleSize}
        />
      ) : (
        renderKey(decimalMark)
      )}
      {renderKey('0')}
      <Key icon={Delete} label={t('testEditor.keys.erase')} onPress={onDelete} />
    </KeyGrid>
  );
}

interface StripKeysProps {
  parameter: MeasuredParameter;
  /** `value` is in storage units, and `text` is the key's label. */
  onSelect: (value: number, text: string) => void;
  onClear: () => void;
}

export function StripKeys({ parameter, onSelect, onClear }: StripKeysProps): ReactNode {
  const { t, units, formatNumberInput } = useFormat();
  const decimals = getDisplayDecimals(parameter, units);
  return (
    <KeyGrid>
      {STRIP_VALUES[parameter]?.map((value) => {
        const displayValue = convertToDisplayValue(parameter, value, units);
        const text = formatNumberInput(roundToDecimals(displayValue, decimals));
        return <Key key={value} label={text} onPress={() => onSelect(value, text)} />;
      })}
      <Key icon={Delete} label={t('testEditor.keys.erase')} onPress={onClear} />
    </KeyGrid>
  );
}
