import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './ListRowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends ListRowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({ onPress, isDisabled, ...content }: ListRowProps): ReactNode {
  if (!onPress) return <ListRowContent {...content} />;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <ListRowContent
        trailing={<Icon source={ChevronRight} color="textMuted" size={20} />}
        {...content}
      />
    </Touchable>
  );
}
