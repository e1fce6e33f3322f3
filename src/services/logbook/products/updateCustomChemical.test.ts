import { buildPool } from '../../../../test/builders';
import { clearOutdatedStrengths } from './updateCustomChemical';

const ORIGINAL = {
  id: 'custom',
  name: 'Shock',
  kind: 'builtInCopy',
  builtInId: 'dichlor',
  strengthPct: 56,
};
const pools = [buildPool({ products: { custom: { strengthPct: 62, preferred: true } } })];

test.each([{ strengthPct: 55 }, { builtInId: 'lithium-hypochlorite' }])(
  'the edit %j removes the strength of each pool',
  (edit) => {
    const [pool] = clearOutdatedStrengths(pools, ORIGINAL, { ...ORIGINAL, ...edit });
    expect(pool.products.custom).toEqual({ preferred: true });
  },
);

test('renaming changes no pool', () => {
  expect(clearOutdatedStrengths(pools, ORIGINAL, { ...ORIGINAL, name: 'Other' })).toEqual([]);
});
