import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Path } from 'react-native-svg';

import { Chart } from '../../../components/chart/Chart';
import { ChartLabel } from '../../../components/chart/ChartLabel';
import { ChartMarkers } from '../../../components/chart/ChartMarkers';
import { ChartBand, ChartLine } from '../../../components/chart/ChartSeries';
import { buildFormatter, buildLog, buildPool, buildTest } from '../../../test/builders';
import { ChlorineCurve } from '../../components/ChlorineCurve/ChlorineCurve';
import { RangeBar } from '../../components/RangeBar/RangeBar';
import { SaturationGauge } from '../../components/SaturationGauge/SaturationGauge';
import { FormatContext } from '../../hooks/useFormat';
import { MEASURED_PARAMETERS, PARAMETERS } from '../../services/chemistry/parameters';
import { ALL_TIME } from '../../services/logbook/series/periods';
import { getReadingCache } from '../../services/logbook/series/readingCache';
import { createSeries } from '../../services/logbook/series/series';
import { TrendChart } from './TrendChart';

jest.mock('react-native-svg', () =>
  jest.requireActual('../../../test/doubles/strictSvg').createStrictSvg(),
);

const INDEX_RANGE = { min: -0.3, ideal: 0, max: 0.3 };
const format = buildFormatter();

function renderChart(chart, width = 343) {
  render(<FormatContext value={format}>{chart}</FormatContext>);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width } } });
}

function countPaths() {
  return screen.UNSAFE_queryAllByType(Path).length;
}

test('the SVG double rejects NaN in a path', () => {
  expect(() => render(<Path d="M0 NaN" />)).toThrow('Path.d is not finite');
});

test('no mark passes a non-finite value to SVG, whatever it is given', () => {
  const value = fc.oneof(fc.double(), fc.constantFrom(0, 1, NaN, Infinity, -Infinity));
  const ticks = fc.array(fc.record({ value, label: fc.constant('1') }), { maxLength: 3 });
  const axis = fc.record({ min: value, max: value, ticks });
  const point = fc.record({ x: value, y: value, min: value, max: value });
  fc.assert(
    fc.property(axis, axis, fc.array(point, { minLength: 1 }), (xAxis, yAxis, points) => {
      renderChart(
        <Chart summary="Chart" height={200} xAxis={xAxis} yAxis={yAxis}>
          <ChartBand isStepped points={points} color="ok" />
          <ChartLine points={points} color="primary" />
          <ChartMarkers points={points} shape="diamond" size={12} color="ok" />
          <ChartLabel point={points[0]} pixelOffset={{ x: 0, y: 0 }} color="text">
            Label
          </ChartLabel>
        </Chart>,
      );
      expect(countPaths()).toBeGreaterThan(0);
      screen.unmount();
    }),
  );
});

test('a chart draws nothing at zero width', () => {
  renderChart(<ChlorineCurve pool={buildPool()} />, 0);
  expect(countPaths()).toBe(0);
});

test.each(PARAMETERS)('the %s graph draws a flat series with equal times', (parameter) => {
  const values = Object.fromEntries(MEASURED_PARAMETERS.map((name) => [name, 7]));
  const log = buildLog({ tests: [buildTest(values), buildTest(values)] });
  const series = createSeries(getReadingCache(buildPool(), log), parameter, ALL_TIME);
  renderChart(
    <TrendChart
      series={series}
      marks={[]}
      selectedReading={series.readings[0]}
      onSelect={jest.fn()}
    />,
  );
  expect(countPaths()).toBeGreaterThan(0);
});

test.each([
  [0, 0],
  [1_000, 200],
])('the chlorine curve draws CYA %d with FC %d', (cya, freeChlorine) => {
  renderChart(
    <ChlorineCurve pool={buildPool()} reading={{ cya, fc: freeChlorine, status: 'low' }} />,
  );
  expect(countPaths()).toBeGreaterThan(0);
});

test('the chlorine curve states the levels for the measured CYA', () => {
  renderChart(<ChlorineCurve pool={buildPool()} reading={{ cya: 50, fc: 5, status: 'ok' }} />);
  expect(screen.getByText(/minimum 3\.75, ideal 7, SLAM 20, mustard algae 29\.5/)).toBeVisible();
});

test('the chlorine curve recommends no shock level above CYA 100', () => {
  renderChart(<ChlorineCurve pool={buildPool()} reading={{ cya: 150, fc: 5, status: 'low' }} />);
  expect(screen.getByText(/minimum 7\.5, ideal 9\. Replace some water/)).toBeVisible();
});

test.each([
  [-0.8, /−0\.8, corrosive/],
  [0.3, /\+0\.3, balanced/],
  [4, /\+4\.0, scaling/],
  [undefined, /no value/],
  [-Infinity, /no value/],
])('the gauge describes LSI %s', (value, expectedName) => {
  renderChart(<SaturationGauge indices={[{ parameter: 'lsi', range: INDEX_RANGE, value }]} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
});

test.each([
  [7.8, 'above', 'pH ≥7.8, high, target 7.2 to 7.8'],
  [7.2, 'below', 'pH ≤7.2, low, target 7.2 to 7.8'],
  [7.8, undefined, 'pH 7.8, in range, target 7.2 to 7.8'],
])('the range bar describes pH %d with offScale %s', (value, offScale, expectedName) => {
  const range = { min: 7.2, ideal: 7.5, max: 7.8 };
  renderChart(<RangeBar parameter="ph" range={range} value={value} offScale={offScale} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
});
