import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { LIST_ROW_STYLE, ListRowContent, type ListRowContentProps } from './ListRowContent';
import { useTheme } from './theme/ThemeProvider';
import { BORDER_WIDTH } from './theme/tokens';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowContentProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control. The native switch is too small and too faint for use outdoors. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  const { background, border } = useTheme();
  const trackColors = isOn
    ? [background.primary, border.primary]
    : [background.sunken, border.outline];
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn, trackColors]}>
      <View style={[styles.thumb, isOn ? background.onPrimary : background.outline]}>
        {isOn && <Icon source={Check} color="primary" size={16} />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={LIST_ROW_STYLE}
    >
      <ListRowContent {...content} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 2,
    borderRadius: 16,
    borderWidth: BORDER_WIDTH,
    alignItems: 'flex-start',
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
