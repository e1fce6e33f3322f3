import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text as SvgText, type TextProps } from 'react-native-svg';

import { FONT_FAMILIES, TEXT_STYLES } from '../theme/typography';

/** Larger labels would leave no plot area. The text around a chart scales fully. */
const MAX_FONT_SCALE = 1.3;
const CHARACTER_WIDTH_EM = 0.62;
const HALF_CAP_HEIGHT_EM = 0.35;

/** SVG text ignores the system text size, so the scale is applied here. */
export function useChartFontSize(): number {
  const { fontScale } = useWindowDimensions();
  return TEXT_STYLES.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
}

/** An estimate for the longest of `labels`: SVG text cannot be measured before it is drawn. */
export function estimateLabelWidth(labels: string[], fontSize: number): number {
  const characterCount = Math.max(0, ...labels.map((label) => label.length));
  return Math.ceil(characterCount * CHARACTER_WIDTH_EM * fontSize);
}

interface ChartTextProps extends TextProps {
  x: number;
  y: number;
}

/** One line of SVG text, vertically centered on the pixel `y`. */
export function ChartText({ y, ...props }: ChartTextProps): ReactNode {
  const fontSize = useChartFontSize();
  return (
    <SvgText
      y={y + fontSize * HALF_CAP_HEIGHT_EM}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={fontSize}
      {...props}
    />
  );
}
