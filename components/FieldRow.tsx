import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

const MIN_FIELD_WIDTH = 132;

/** Fields side by side at equal widths. They stack when the system text size is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row testID="field-row" wrap gap="md" align="flex-start">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
