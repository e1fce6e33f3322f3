import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero } from './Hero';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header does not scroll, so a larger subtitle would leave little room for the content. */
const SUBTITLE_MAX_FONT_SCALE = 1.4;

export function ScreenHeader({ title, subtitle, leading, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <Hero>
      <View style={styles.bar}>
        {leading}
        <View style={[styles.titles, !leading && styles.inset]}>
          <Text role="heading" variant="headline" color="onHero">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="onHeroMuted"
              maxFontSizeMultiplier={SUBTITLE_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  titles: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  inset: { paddingLeft: SPACING.md },
});
