import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { LIST_ROW_STYLE, ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends ListRowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({ onPress, isDisabled, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={LIST_ROW_STYLE}>
        <ListRowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={LIST_ROW_STYLE}>
      <ListRowContent
        trailing={<Icon source={ChevronRight} color="textMuted" size={20} />}
        {...content}
      />
    </Touchable>
  );
}
