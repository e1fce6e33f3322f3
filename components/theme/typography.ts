import { StyleSheet } from 'react-native';

export const FONT_FAMILIES = {
  condensed: 'BarlowSemiCondensed-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
  regular: 'AtkinsonHyperlegibleNext-Medium',
} as const;

const { condensed, bold, regular } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: condensed, fontSize: 56, lineHeight: 60, fontVariant: ['tabular-nums'] },
  headline: { fontFamily: condensed, fontSize: 32, lineHeight: 36, fontVariant: ['tabular-nums'] },
  title: { fontFamily: condensed, fontSize: 24, lineHeight: 28, fontVariant: ['tabular-nums'] },
  label: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large styles grow less under the system text size, as the platforms' own do. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.25,
  headline: 1.25,
  title: 1.5,
  label: 2,
  body: 2,
  caption: 2,
  captionBold: 2,
};
