import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../../components/theme/ThemeProvider';
import { FONT_FAMILIES } from '../../../components/theme/typography';
import { useFormat } from '../../hooks/useFormat';
import type { Shape, SurfaceDimension } from '../../services/chemistry/volume';

interface DimensionLine {
  dimension: SurfaceDimension;
  path: string;
  label: { x: number; y: number };
}

/** Under the outline, with a tick at each end. */
function createHorizontalLine(
  dimension: SurfaceDimension,
  left: number,
  right: number,
): DimensionLine {
  return {
    dimension,
    path: `M${left} 135v10m0-5H${right}m0-5v10`,
    label: { x: (left + right) / 2, y: 158 },
  };
}

/** Across the outline, with its label above. */
function createVerticalLine(dimension: SurfaceDimension, x: number, top: number): DimensionLine {
  return {
    dimension,
    path: `M${x - 5} ${top + 6}h10m-5 0V122m-5 0h10`,
    label: { x, y: top - 10 },
  };
}

const LENGTH_LINE = createHorizontalLine('length', 30, 250);
const LENGTH_AND_WIDTH = [LENGTH_LINE, createVerticalLine('width', 140, 28)];

const DIAGRAMS: Record<Shape, { outline: string; lines: DimensionLine[] }> = {
  rectangle: { outline: 'M30 28h220v100H30z', lines: LENGTH_AND_WIDTH },
  circle: {
    outline: 'M80 68a60 60 0 1 0 120 0a60 60 0 1 0-120 0z',
    lines: [createHorizontalLine('diameter', 80, 200)],
  },
  oval: { outline: 'M30 78a110 50 0 1 0 220 0a110 50 0 1 0-220 0z', lines: LENGTH_AND_WIDTH },
  straightOval: {
    outline: 'M80 28h120a50 50 0 0 1 0 100H80a50 50 0 0 1 0-100z',
    lines: LENGTH_AND_WIDTH,
  },
  kidney: {
    outline: 'M70 48c22 0 32 12 52 12c32 0 42-32 78-32a50 50 0 0 1 0 100H70a40 40 0 0 1 0-80z',
    lines: [
      createVerticalLine('widthA', 70, 48),
      createVerticalLine('widthB', 200, 28),
      LENGTH_LINE,
    ],
  },
};

/** The pool seen from above, with the distances to measure. */
export function ShapeDiagram({ shape }: { shape: Shape }): ReactNode {
  const { t, formatList } = useFormat();
  const { colors } = useTheme();
  const { outline, lines } = DIAGRAMS[shape];
  const description = t('volume.diagram', {
    shape: t(`volume.shape.${shape}`),
    dimensions: formatList(lines.map(({ dimension }) => t(`volume.dimension.${dimension}`))),
  });
  return (
    <View accessible role="img" aria-label={description}>
      <Svg width="100%" height={166} viewBox="0 0 280 166">
        <Path
          d={outline}
          fill={colors.primary}
          fillOpacity={0.15}
          stroke={colors.primary}
          strokeWidth={3}
        />
        {lines.map(({ dimension, path, label }) => (
          <Fragment key={dimension}>
            <Path d={path} fill="none" stroke={colors.text} strokeWidth={1.5} />
            <SvgText
              {...label}
              textAnchor="middle"
              fill={colors.text}
              fontFamily={FONT_FAMILIES.bold}
              fontSize={14}
            >
              {t(`volume.dimension.${dimension}`)}
            </SvgText>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
