import { buildPool } from '../../../../test/builders';
import { buildProduct, TYPICAL_READINGS } from '../../../../test/chemistry';
import { simulateAddition } from './simulateAddition';

function simulateAmount(id, amount, unit, readings = {}) {
  return simulateAddition({
    pool: buildPool(),
    readings: { ...TYPICAL_READINGS, ...readings },
    product: buildProduct(id),
    amount: { amount, unit },
  });
}

it('gives FC +5.4 and CYA +3.3 for one 8 oz tablet of 90% trichlor', () => {
  expect(simulateAmount('trichlor', 8, 'oz').changes.readings).toEqual(
    expect.arrayContaining([
      { kind: 'measured', parameter: 'fc', before: 5, after: expect.closeTo(10.4, 1) },
      { kind: 'measured', parameter: 'cya', before: 40, after: expect.closeTo(43.3, 1) },
    ]),
  );
});

it.each(['sodium-bromide', 'non-chlorine-shock'])('changes no reading with %s', (id) => {
  expect(simulateAmount(id, 1, 'lb', { bromine: 3 }).changes.readings).toEqual([]);
});

it.each([
  [10, { ph: 7.8 }, { isOverCap: false, isPhUnsafe: false }],
  [40, { ph: 8.2, ta: 200 }, { isOverCap: true, isPhUnsafe: false }],
  [25, { ph: 7.1 }, { isOverCap: false, isPhUnsafe: true }],
])('flags %d fl oz of acid in %j as %j', (amount, readings, flags) => {
  expect(simulateAmount('hydrochloric-acid', amount, 'floz', readings)).toMatchObject(flags);
});
