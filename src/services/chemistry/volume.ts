import Decimal from 'decimal.js';

import { convertUnit, type LengthUnit } from './units';

export const SHAPES = ['rectangle', 'circle', 'oval', 'straightOval', 'kidney'] as const;
export const DEPTH_DIMENSIONS = ['shallowDepth', 'deepDepth'] as const;

export type Shape = (typeof SHAPES)[number];
export type SurfaceDimension = 'length' | 'width' | 'diameter' | 'widthA' | 'widthB';
export type Dimension = SurfaceDimension | (typeof DEPTH_DIMENSIONS)[number];
export type Dimensions = Partial<Record<Dimension, number>>;

export const SURFACE_DIMENSIONS: Record<Shape, readonly SurfaceDimension[]> = {
  rectangle: ['length', 'width'],
  circle: ['diameter'],
  oval: ['length', 'width'],
  straightOval: ['length', 'width'],
  kidney: ['widthA', 'widthB', 'length'],
};

const KIDNEY_AREA_FACTOR = 0.45;

function calculateEllipseArea(length: number, width: number): Decimal {
  return new Decimal(Math.PI).times(length).times(width).div(4);
}

/** Null when a dimension that `shape` needs is missing. */
function calculateArea(
  shape: Shape,
  { length, width, diameter, widthA, widthB }: Dimensions,
): Decimal | null {
  if (shape === 'circle') return diameter ? calculateEllipseArea(diameter, diameter) : null;
  if (shape === 'kidney') {
    if (!length || !widthA || !widthB) return null;
    return new Decimal(widthA).plus(widthB).times(length).times(KIDNEY_AREA_FACTOR);
  }
  if (!length || !width) return null;
  if (shape === 'rectangle') return new Decimal(length).times(width);
  if (shape === 'oval') return calculateEllipseArea(length, width);

  // A rectangle between two semicircles, whose diameter is the shorter side.
  const endDiameter = Math.min(length, width);
  const straightLength = new Decimal(length).minus(width).abs();
  return calculateEllipseArea(endDiameter, endDiameter).plus(straightLength.times(endDiameter));
}

/** Null until the surface and at least one depth are given. One depth means a flat floor. */
export function calculateVolumeLitres(
  shape: Shape,
  dimensions: Dimensions,
  unit: LengthUnit,
): number | null {
  const area = calculateArea(shape, dimensions);
  const depths = DEPTH_DIMENSIONS.flatMap((name) => dimensions[name] ?? []);
  if (!area || depths.length === 0) return null;
  const meanDepth = Decimal.sum(...depths).div(depths.length);
  const cubicMetresPerCubicUnit = new Decimal(convertUnit(1, unit, 'm')).pow(3);
  return convertUnit(area.times(meanDepth).times(cubicMetresPerCubicUnit).toNumber(), 'm3', 'L');
}
