import fc from 'fast-check';

import { buildPool } from '../../../../test/builders';
import { PARAMETERS } from '../parameters';
import { LINERS, POOL_KINDS, PRESET_IDS, SANITIZERS } from '../poolTraits';
import { listPresetIds } from './presets';
import { resolveTargets } from './resolveTargets';

const SLAM = { startedAt: 0, level: 'slam' };

function getRangeTuple({ min, ideal, max }) {
  return [min, ideal, max];
}

function listEnabledParameters(poolFields) {
  const targets = resolveTargets(buildPool(poolFields), undefined);
  return PARAMETERS.filter((parameter) => targets[parameter].enabled);
}

describe('presets', () => {
  it.each([
    [{}, 'ph', [7.2, 7.5, 7.8]],
    [{}, 'fc', [3, 6, 8]],
    [{}, 'tc', [3, 6, 8.5]],
    [{}, 'ch', [250, 350, 550]],
    [{ liner: 'vinyl' }, 'ch', [50, 200, 500]],
    [{ liner: 'fiberglass' }, 'ch', [150, 250, 400]],
    [{ sanitizer: 'salt' }, 'fc', [5.25, 6.25, 10]],
    [{ sanitizer: 'salt' }, 'csi', [-0.3, -0.15, 0.3]],
    [{ sanitizer: 'salt' }, 'tds', [2_700, 3_700, 5_100]],
    [{ sanitizer: 'ionized' }, 'fc', [1, 2, 4]],
    [{ sanitizer: 'ionized' }, 'copper', [0.2, 0.3, 0.4]],
    [{ sanitizer: 'bromine' }, 'bromine', [3, 4, 6]],
    [{ kind: 'spa' }, 'fc', [3, 4, 6]],
    [{ kind: 'spa' }, 'ch', [100, 175, 250]],
    [{ kind: 'spa', sanitizer: 'bromine' }, 'bromine', [4, 5, 6]],
    [{ kind: 'spa', sanitizer: 'salt' }, 'salt', [1_500, 1_750, 2_000]],
    [{ presetId: 'tablets' }, 'ta', [80, 100, 120]],
    [{ presetId: 'indoor' }, 'cya', [0, 0, 30]],
    [{ presetId: 'europe' }, 'ph', [7, 7.3, 7.6]],
    [{ presetId: 'europe', sanitizer: 'salt' }, 'cya', [20, 30, 75]],
  ])('gives %j the %s range %j', (poolFields, parameter, expected) => {
    expect(getRangeTuple(resolveTargets(buildPool(poolFields), undefined)[parameter])).toEqual(
      expected,
    );
  });

  it('offers a spa neither the tablet nor the indoor preset', () => {
    expect(listPresetIds({ kind: 'spa', sanitizer: 'chlorine' })).toEqual(['standard', 'europe']);
  });

  it('resolves an inapplicable preset as the standard one', () => {
    expect(resolveTargets(buildPool({ kind: 'spa', presetId: 'tablets' }), 20)).toEqual(
      resolveTargets(buildPool({ kind: 'spa' }), 20),
    );
  });

  it('enables no chlorine parameter in a bromine pool', () => {
    expect(listEnabledParameters({ sanitizer: 'bromine' }).join(' ')).toBe(
      'bromine ph ta ch temperature csi lsi',
    );
  });

  it("takes the salt range from the pool's cell", () => {
    const pool = buildPool({ sanitizer: 'salt', saltRange: { min: 3_000, max: 5_000 } });
    expect(getRangeTuple(resolveTargets(pool, 70).salt)).toEqual([3_000, 4_000, 5_000]);
  });

  it('names the measured CYA that FC follows', () => {
    expect(resolveTargets(buildPool(), 50).fc).toMatchObject({
      min: 3.75,
      source: { kind: 'cya', cya: 50 },
    });
  });

  it('distinguishes a measured CYA of 0 from an unknown one', () => {
    expect(getRangeTuple(resolveTargets(buildPool(), 0).fc)).toEqual([1, 2, 4]);
  });
});

describe('overrides', () => {
  it('keeps an asymmetric range as typed', () => {
    const pool = buildPool({
      targetOverrides: { ph: { range: { min: 7.1, ideal: 7.5, max: 7.8 } } },
    });
    expect(getRangeTuple(resolveTargets(pool, 40).ph)).toEqual([7.1, 7.5, 7.8]);
  });

  it('keeps the recommended FC range under an override', () => {
    const range = { min: 1, ideal: 2, max: 3 };
    expect(resolveTargets(buildPool({ targetOverrides: { fc: { range } } }), 50).fc).toEqual({
      ...range,
      enabled: true,
      source: { kind: 'user' },
      recommended: { min: 3.75, ideal: 7, max: 9 },
    });
  });

  it('enables a parameter without changing the source of its range', () => {
    const pool = buildPool({ targetOverrides: { borate: { enabled: true } } });
    expect(resolveTargets(pool, 40).borate).toMatchObject({
      enabled: true,
      source: { kind: 'preset' },
    });
  });
});

describe('a clean-up', () => {
  it("replaces the user's FC range with the shock level", () => {
    const targetOverrides = { fc: { range: { min: 1, ideal: 2, max: 3 } } };
    expect(resolveTargets(buildPool({ cleanup: SLAM, targetOverrides }), 50).fc).toMatchObject({
      min: 20,
      ideal: 20,
      source: { kind: 'cleanup', level: 'slam' },
    });
  });

  it('raises outdoor CYA to 30 and no further', () => {
    const pool = buildPool({ cleanup: SLAM, sanitizer: 'salt' });
    expect(resolveTargets(pool, 10).cya).toMatchObject({ min: 30, ideal: 30 });
  });

  it('requires no CYA indoors', () => {
    expect(resolveTargets(buildPool({ cleanup: SLAM, presetId: 'indoor' }), 0).cya.min).toBe(0);
  });

  it('keeps the everyday FC range above CYA 100', () => {
    expect(getRangeTuple(resolveTargets(buildPool({ cleanup: SLAM }), 150).fc)).toEqual([
      7.5, 9, 10,
    ]);
  });
});

it('orders min, ideal and max for every pool and CYA', () => {
  const poolFields = fc.record({
    kind: fc.constantFrom(...POOL_KINDS),
    liner: fc.constantFrom(...LINERS),
    sanitizer: fc.constantFrom(...SANITIZERS),
    presetId: fc.constantFrom(...PRESET_IDS),
    cleanup: fc.constantFrom(null, SLAM, { ...SLAM, level: 'mustard' }),
  });
  fc.assert(
    fc.property(poolFields, fc.option(fc.nat(200), { nil: undefined }), (fields, cya) => {
      for (const { min, ideal, max } of Object.values(resolveTargets(buildPool(fields), cya))) {
        expect(min).toBeLessThanOrEqual(ideal);
        expect(ideal).toBeLessThanOrEqual(max);
      }
    }),
  );
});

it.each([
  ['salt', 100],
  ['chlorine', 60],
])(
  'with strips, the CYA range of a %s pool holds a pad and ends at %d',
  (sanitizer, expectedMax) => {
    const pool = buildPool({ sanitizer, testEntry: { method: 'strip' } });
    expect(resolveTargets(pool, 50).cya.max).toBe(expectedMax);
  },
);
