import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';

import { Key } from '../../../components/keypad/Key';
import { KeyGrid } from '../../../components/keypad/Keypad';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { STRIP_VALUES } from '../../services/chemistry/testKits';
import {
  convertToDisplayValue,
  getDisplayDecimals,
} from '../../services/chemistry/unitPreferences';
import { roundToDecimals } from '../../services/chemistry/units';
import type { ReadingEditor } from './readingEditor';

interface StripKeysProps {
  editor: ReadingEditor;
  parameter: MeasuredParameter;
}

export function StripKeys({ editor, parameter }: StripKeysProps): ReactNode {
  const { t, units, formatNumberInput } = useFormat();
  const decimals = getDisplayDecimals(parameter, units);
  return (
    <KeyGrid>
      {STRIP_VALUES[parameter]?.map((value, index) => {
        const displayValue = convertToDisplayValue(parameter, value, units);
        const text = formatNumberInput(roundToDecimals(displayValue, decimals));
        return (
          <Key
            key={index}
            label={text}
            onPress={() => editor.selectStripValue(parameter, value, text)}
          />
        );
      })}
      <Key
        icon={Delete}
        label={t('testEditor.keys.erase')}
        onPress={() => editor.editText(() => '')}
      />
    </KeyGrid>
  );
}
