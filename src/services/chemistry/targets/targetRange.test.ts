import { convertUnit } from '../units';
import { getStatus } from './targetRange';

const INDEX_RANGE = { min: -0.3, max: 0.3 };

describe('getStatus', () => {
  it.each([
    [7.19, 'low'],
    [7.2, 'ok'],
    [7.8, 'ok'],
    [7.84, 'high'],
  ])('judges a typed pH of %d as %s', (value, expected) => {
    expect(getStatus('ph', value, { min: 7.2, max: 7.8 })).toBe(expected);
  });

  it.each([
    ['lsi', 0.34, 'ok'],
    ['lsi', 0.35, 'high'],
    ['lsi', -0.34, 'ok'],
    ['lsi', -0.35, 'low'],
    ['csi', 0.304, 'ok'],
    ['csi', 0.305, 'high'],
  ])('judges %s %d at its displayed precision as %s', (parameter, value, expected) => {
    expect(getStatus(parameter, value, INDEX_RANGE)).toBe(expected);
  });

  it('accepts 89.6 °F against a maximum of 32 °C', () => {
    const celsius = convertUnit(89.6, 'fahrenheit', 'celsius');
    expect(getStatus('temperature', celsius, { min: 10, max: 32 })).toBe('ok');
  });

  it('ignores floating-point error at a bound', () => {
    expect(getStatus('copper', 0.1 + 0.2, { min: 0, max: 0.3 })).toBe('ok');
  });
});
