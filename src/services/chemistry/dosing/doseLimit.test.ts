import { createWater } from '../model/water';
import { BUILT_IN_PRODUCTS } from '../products/builtInProducts';
import { getDoseLimit } from './doseLimit';

it('allows no bicarbonate at pH 8.2 where a trace would lower pH but a full dose raise it', () => {
  const water = createWater({ ph: 8.2, ta: 0, ch: 0, cya: 40, salt: 0, fc: 0, temperature: 0 });
  expect(getDoseLimit(water, BUILT_IN_PRODUCTS['sodium-bicarbonate']).mgPerL).toBe(0);
});
