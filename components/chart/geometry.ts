export interface Domain {
  min: number;
  max: number;
}

/** In data coordinates, unless a name says pixels. */
export interface ChartPoint {
  x: number;
  y: number;
}

interface ChartLayout {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
  xDomain: Domain;
  yDomain: Domain;
}

export interface ChartGeometry extends ChartLayout {
  /** A value outside the domain is clamped to the edge of the plot area. */
  getPixelX: (x: number) => number;
  getPixelY: (y: number) => number;
}

const MIN_RELATIVE_SPAN = 1e-12;

/** A scale divides by the span of its domain, so the span must be finite and positive. */
function normalizeDomain({ min, max }: Domain): Domain {
  const magnitude = Math.max(Math.abs(min), 1);
  const hasSpan = max - min > magnitude * MIN_RELATIVE_SPAN;
  const domain = hasSpan ? { min, max } : { min: min - magnitude, max: min + magnitude };
  return Number.isFinite(domain.max - domain.min) ? domain : { min: 0, max: 1 };
}

export function clampToDomain(value: number, { min, max }: Domain): number {
  return Math.min(Math.max(value, min), max);
}

function createScale(domain: Domain, start: number, end: number): (value: number) => number {
  return (value) => {
    const fraction = (clampToDomain(value, domain) - domain.min) / (domain.max - domain.min);
    return Math.round((start + fraction * (end - start)) * 10) / 10;
  };
}

/** Undefined when the padding leaves no plot area, as it does before the first layout. */
export function createChartGeometry(layout: ChartLayout): ChartGeometry | undefined {
  const { width, height, padding } = layout;
  const right = width - padding.right;
  const bottom = height - padding.bottom;
  const hasPlotArea = right > padding.left && bottom > padding.top;
  if (!hasPlotArea) return undefined;
  const xDomain = normalizeDomain(layout.xDomain);
  const yDomain = normalizeDomain(layout.yDomain);
  return {
    ...layout,
    xDomain,
    yDomain,
    getPixelX: createScale(xDomain, padding.left, right),
    getPixelY: createScale(yDomain, bottom, padding.top),
  };
}

/** Every mark filters by this, because NaN in a path is a native crash on Android. */
export function isFinitePoint({ x, y }: ChartPoint): boolean {
  return Number.isFinite(x) && Number.isFinite(y);
}

export function findNearestPoint<Point extends ChartPoint>(
  points: readonly Point[],
  pixel: ChartPoint,
  { getPixelX, getPixelY }: ChartGeometry,
): Point | undefined {
  let nearestPoint: Point | undefined;
  let minDistance = Infinity;
  for (const point of points) {
    const distance = Math.hypot(getPixelX(point.x) - pixel.x, getPixelY(point.y) - pixel.y);
    if (distance <= minDistance) {
      nearestPoint = point;
      minDistance = distance;
    }
  }
  return nearestPoint;
}
