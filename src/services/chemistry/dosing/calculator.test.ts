import { buildPool } from '../../../../test/builders';
import { buildProduct, calculateChange } from '../../../../test/chemistry';

const acid = buildProduct('hydrochloric-acid');
const bleach = buildProduct('sodium-hypochlorite');
const borax = buildProduct('borax-decahydrate');
const spa = buildPool({ kind: 'spa', volumeLitres: 1_200 });

const findChange = (calculation, parameter) =>
  calculation.changes.readings.find((change) => change.parameter === parameter);

describe('amounts', () => {
  it.each([
    [10, 38],
    [12.5, 31],
  ])('raises FC from 1 to 4 with bleach at strength %d: %d fl oz', (strengthPct, amount) => {
    const { whole } = calculateChange(buildProduct('sodium-hypochlorite', strengthPct), [
      'fc',
      1,
      4,
    ]);
    expect(whole).toMatchObject({ amount, unit: 'floz' });
  });

  it.each([
    [8, { ta: 120, fc: 1, temperature: 26.67, salt: undefined }, 18],
    [8, { ta: 120 }, 17],
    [8, { ta: 60 }, 9.7],
    [7.8, { cya: 70 }, 9.6],
    [7.8, { cya: 70, borate: 50 }, 21],
  ])('lowers pH from %d to 7.5 in %j with %d fl oz of acid', (ph, readings, amount) => {
    expect(calculateChange(acid, ['ph', ph, 7.5], { readings }).whole).toMatchObject({
      amount,
      unit: 'floz',
    });
  });

  it('doses a 1,200 L spa in grams', () => {
    const readings = { temperature: 38, ta: 120, ch: 150, cya: 0, fc: 0 };
    const { whole } = calculateChange(buildProduct('sodium-bisulfate'), ['ph', 7.8, 7.4], {
      pool: spa,
      doseSystem: 'metric',
      readings,
    });
    expect(whole).toMatchObject({ amount: 17, unit: 'g' });
  });
});

describe('limits', () => {
  it('splits acid above 32 fl oz, with a retest between the parts', () => {
    expect(calculateChange(acid, ['ph', 8.2, 7.3], { readings: { ta: 180 } })).toMatchObject({
      part: { amount: 32, unit: 'floz' },
      partCount: 2,
      limit: { kind: 'cap' },
      retestMinutes: 240,
    });
  });

  it.each([
    ['sodium-bicarbonate', ['ta', 50, 80]],
    ['calcium-chloride', ['ch', 250, 300]],
    ['calcium-chloride-dihydrate', ['ch', 250, 300]],
    ['calcium-hypochlorite', ['fc', 0, 10]],
    ['bromine-blend', ['bromine', 0, 10]],
  ])('does not split a dose of %s that equals its cap', (id, change) => {
    expect(calculateChange(buildProduct(id), change).partCount).toBe(1);
  });

  it('caps liquid chlorine at the shock level for the CYA', () => {
    expect(calculateChange(bleach, ['fc', 0, 24]).limit).toEqual({ kind: 'cap', mgPerL: 16 });
  });

  it('stops the first part at pH 7.0', () => {
    const calculation = calculateChange(acid, ['ph', 7.3, 6.5]);
    expect(findChange(calculation, 'ph').after).toBeCloseTo(7, 1);
  });

  it('asks for pH to be raised before an acidic product', () => {
    const calculation = calculateChange(buildProduct('cyanuric-acid'), ['cya', 10, 40], {
      readings: { ph: 6.9 },
    });
    expect(calculation).toMatchObject({ kind: 'blockedByPh', requiredPhDirection: 'up' });
  });

  it.each([6.5, 8.6])('doses liquid chlorine in full at pH %d', (ph) => {
    expect(calculateChange(bleach, ['fc', 0, 6], { readings: { ph } }).partCount).toBe(1);
  });

  it.each([
    [true, 80],
    [false, 100],
  ])('with isFirstDose %s, adds %d kg of 100 kg of salt', (isFirstDose, amount) => {
    const options = {
      pool: buildPool({ volumeLitres: 50_000 }),
      doseSystem: 'metric',
      isFirstDose,
    };
    expect(calculateChange(buildProduct('salt'), ['salt', 1_000, 3_000], options).part.amount).toBe(
      amount,
    );
  });

  it('adds half of every thiosulfate dose', () => {
    const calculation = calculateChange(buildProduct('sodium-thiosulfate'), ['fc', 15, 5], {
      isFirstDose: false,
    });
    expect(calculation).toMatchObject({ whole: { amount: 24 }, part: { amount: 12 } });
  });
});

describe('lowering TA', () => {
  it('gives the total and a first round followed by aeration', () => {
    expect(calculateChange(acid, ['ta', 180, 120], { readings: { ph: 7.8 } })).toMatchObject({
      whole: { amount: 1.2, unit: 'gal' },
      part: { amount: 32, unit: 'floz' },
      partCount: 5,
      phCorrection: { kind: 'aeration', phAfter: 7.6 },
    });
  });

  it('adds no acid at pH 7.0', () => {
    expect(calculateChange(acid, ['ta', 180, 120], { readings: { ph: 7 } }).kind).toBe(
      'blockedByPh',
    );
  });
});

it('follows each part of borax with the acid that restores pH', () => {
  expect(calculateChange(borax, ['borate', 0, 50]).phCorrection.phAfter).toBeCloseTo(7.5, 1);
});

describe('side effects', () => {
  it('are those of the rounded part', () => {
    const calculation = calculateChange(acid, ['ta', 180, 120], { readings: { ph: 7.8 } });
    expect(findChange(calculation, 'ta')).toMatchObject({
      before: 180,
      after: expect.closeTo(167.5, 1),
    });
  });

  it('include both indices', () => {
    const { lsi, csi } = calculateChange(acid, ['ph', 8, 7.5]).changes;
    expect([lsi.before.value, lsi.after.value]).toEqual([0.5, 0]);
    expect(csi.before.value - csi.after.value).toBeCloseTo(0.5, 1);
  });

  it('give only the difference for an unmeasured parameter', () => {
    const calculation = calculateChange(buildProduct('dichlor'), ['fc', 0, 5], {
      readings: { cya: undefined },
    });
    expect(findChange(calculation, 'cya')).toEqual({
      kind: 'unmeasured',
      parameter: 'cya',
      difference: expect.closeTo(4.5, 0),
    });
  });

  it('mention neither FC nor CYA in a bromine spa', () => {
    const options = {
      pool: { ...spa, sanitizer: 'bromine' },
      readings: { fc: undefined, cya: undefined },
    };
    const { changes, assumptions } = calculateChange(
      buildProduct('bromine-blend'),
      ['bromine', 1, 5],
      options,
    );
    expect(
      [...changes.readings, ...assumptions].filter(({ parameter }) =>
        ['fc', 'cya'].includes(parameter),
      ),
    ).toEqual([]);
  });

  it('list what a pH dose assumed', () => {
    const { assumptions } = calculateChange(acid, ['ph', 8, 7.5], {
      readings: { borate: undefined },
    });
    expect(assumptions).toEqual([{ parameter: 'borate', value: 0 }]);
  });
});

it.each([
  ['atTarget', acid, ['ph', 7.5, 7.5], {}],
  ['pastTarget', acid, ['ph', 7.2, 7.5], { direction: 'down' }],
  ['invalidPhTest', acid, ['ph', 8, 7.5], { readings: { fc: 10.5 } }],
  ['invalidPhTest', acid, ['ta', 150, 100], { isPhUnreliable: true }],
  ['missingReading', acid, ['ph', 8, 7.5], { readings: { ta: undefined } }],
  ['unreachable', borax, ['ph', 7.5, 10], {}],
  ['unreachable', acid, ['ta', 80, 0], {}],
  ['noProduct', acid, ['ph', 7.2, 7.5], {}],
  ['unconfirmedLabelRate', buildProduct('phosphate-remover'), ['phosphate', 1, 0], {}],
  ['unsuitableForSpa', buildProduct('trichlor'), ['fc', 1, 4], { pool: spa }],
])('refuses with %s (case %#)', (kind, product, change, overrides) => {
  expect(calculateChange(product, change, overrides).kind).toBe(kind);
});
