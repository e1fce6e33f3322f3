import { checkVolume } from './checkVolume';

describe('checkVolume', () => {
  it.each([
    [1_200, 'spa'],
    [6_435, 'pool'],
    [400_000, 'pool'],
  ])('accepts %d L for a %s', (litres, kind) => {
    expect(checkVolume(litres, kind, 'L')).toBeUndefined();
  });

  it('detects cubic metres typed as litres', () => {
    expect(checkVolume(50, 'pool', 'L')).toEqual({
      severity: 'unlikely',
      cause: { kind: 'wrongUnit', unit: 'm3' },
      likelyValue: 50_000,
    });
  });

  it('detects litres typed as cubic metres', () => {
    expect(checkVolume(50_000_000, 'pool', 'm3')).toEqual({
      severity: 'impossible',
      cause: { kind: 'wrongUnit', unit: 'L' },
      likelyValue: 50_000,
    });
  });

  it('offers 10,000 gal for 10 gal', () => {
    expect(checkVolume(37.85411784, 'pool', 'gal').likelyValue).toBe(37_854.11784);
  });

  it('warns of a spa of the size of a pool', () => {
    expect(checkVolume(40_000, 'spa', 'L')).toEqual({
      severity: 'unlikely',
      cause: { kind: 'tooHigh' },
    });
  });

  it('blocks zero', () => {
    expect(checkVolume(0, 'pool', 'L')).toEqual({
      severity: 'impossible',
      cause: { kind: 'tooLow' },
    });
  });
});
