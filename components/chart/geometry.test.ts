import fc from 'fast-check';

import { createChartGeometry, findNearestPoint } from './geometry';

const LAYOUT = {
  width: 140,
  height: 130,
  padding: { top: 10, right: 10, bottom: 20, left: 30 },
  xDomain: { min: 0, max: 10 },
  yDomain: { min: 7, max: 8 },
};

test('maps data to pixels, with y growing upward', () => {
  const { getPixelX, getPixelY } = createChartGeometry(LAYOUT);
  expect([getPixelX(5), getPixelY(7), getPixelY(8)]).toEqual([80, 110, 10]);
});

test('centers a flat series', () => {
  const { getPixelY } = createChartGeometry({ ...LAYOUT, yDomain: { min: 7.5, max: 7.5 } });
  expect(getPixelY(7.5)).toBe(60);
});

test.each([0, 40, NaN])('has no geometry at width %d', (width) => {
  expect(createChartGeometry({ ...LAYOUT, width })).toBeUndefined();
});

test('keeps every value inside the plot area, whatever the domains are', () => {
  const bound = fc.oneof(fc.double(), fc.constantFrom(0, 7.5, NaN, Infinity, Number.MAX_VALUE));
  const domain = fc.record({ min: bound, max: bound });
  fc.assert(
    fc.property(domain, domain, fc.double({ noNaN: true }), (xDomain, yDomain, value) => {
      const { getPixelX, getPixelY } = createChartGeometry({ ...LAYOUT, xDomain, yDomain });
      const [x, y] = [getPixelX(value), getPixelY(value)];
      return x >= 30 && x <= 130 && y >= 10 && y <= 110;
    }),
    { numRuns: 2_000 },
  );
});

test('tells two points with equal x apart by the height of the touch', () => {
  const points = [
    { x: 5, y: 7.9 },
    { x: 5, y: 7.1 },
  ];
  expect(findNearestPoint(points, { x: 70, y: 30 }, createChartGeometry(LAYOUT))).toBe(points[0]);
});
