import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import type { ColorToken } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { RADIUS, SPACING } from './theme/tokens';

type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

const TONES: Record<
  NoticeTone,
  { icon: IconSource; fill: ColorToken; accent: ColorToken; text: ColorToken }
> = {
  info: { icon: Info, fill: 'sunken', accent: 'primary', text: 'text' },
  success: { icon: CircleCheck, fill: 'okTint', accent: 'ok', text: 'text' },
  warning: { icon: TriangleAlert, fill: 'highTint', accent: 'high', text: 'text' },
  // Solid, because tritan vision cannot tell the danger hue from the warning hue.
  danger: { icon: OctagonAlert, fill: 'danger', accent: 'surface', text: 'surface' },
};

interface NoticeProps {
  tone?: NoticeTone;
  title?: string;
  message: string;
  /** Buttons, under the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, children }: NoticeProps): ReactNode {
  const { background, tintBorder } = useTheme();
  const { icon, fill, accent, text } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, tintBorder, background[fill]]}
    >
      <Row align="flex-start">
        <Icon source={icon} color={accent} />
        <View style={styles.body}>
          {title !== undefined && (
            <Text variant="label" color={text}>
              {title}
            </Text>
          )}
          <Text color={text}>{message}</Text>
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, gap: SPACING.sm, borderRadius: RADIUS.sm },
  body: { flex: 1 },
});
