import { buildProduct } from '../../../../test/chemistry';
import { BUILT_IN_PRODUCT_IDS } from '../products/productIds';
import { checkLabelStrength } from './checkStrength';

describe('checkLabelStrength', () => {
  it.each([
    ['dichlor', 99, 56, 'compoundPct'],
    ['trichlor', 99, 90, 'compoundPct'],
    ['hydrochloric-acid', 20, 31.45, 'baumeDegrees'],
    ['hydrochloric-acid', 100, 31.45, 'strongerThanSold'],
    ['calcium-chloride-dihydrate', 77, 100, 'anhydrousPct'],
    ['sodium-hypochlorite', 36, 11, 'chlorometricDegrees'],
    ['sodium-hypochlorite', 40, 4, 'gramsPerLitre'],
  ])('warns of %s at %d and offers %d', (id, strengthPct, likelyPct, cause) => {
    expect(checkLabelStrength(id, strengthPct, 'tradePct')).toEqual({ cause, likelyPct });
  });

  it('accepts every default strength', () => {
    expect(
      BUILT_IN_PRODUCT_IDS.filter((id) =>
        checkLabelStrength(id, buildProduct(id).strengthPct, 'tradePct'),
      ),
    ).toEqual([]);
  });
});
