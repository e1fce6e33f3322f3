import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { BORDER_WIDTH, SPACING } from './theme/tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<InputProps, 'label' | 'placeholder' | 'style'> {
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ clearLabel, ...props }: SearchFieldProps): ReactNode {
  return (
    <Input
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={
        <View style={styles.icon}>
          <Icon source={Search} color="textMuted" size={20} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon={X} label={clearLabel} onPress={() => props.onChangeText('')} />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingHorizontal: SPACING.md },
  // Overlaps the border, so that the field keeps its height when the button appears.
  clearButton: { marginVertical: -BORDER_WIDTH },
});
