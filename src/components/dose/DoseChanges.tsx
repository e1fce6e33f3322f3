import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import {
  listNotableChanges,
  type ReadingChange,
} from '../../services/chemistry/dosing/waterChanges';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { formatReadingChange } from '../../services/i18n/productText';

interface DoseChangesProps {
  changes: readonly ReadingChange[];
  /** The parameter that the dose is for. */
  parameter: MeasuredParameter;
}

/** Before and after in sentences: the dosed parameter, then its notable side effects. */
export function DoseChanges({ changes, parameter }: DoseChangesProps): ReactNode {
  const format = useFormat();
  return (
    <View>
      {listNotableChanges(changes, parameter).map((change) => (
        <Text key={change.parameter} color="textMuted">
          {formatReadingChange(change, format)}
        </Text>
      ))}
    </View>
  );
}
