import { resolveFillWater } from './fillWater';

it('merges the entered fill water over the defaults', () => {
  expect(resolveFillWater({ ch: 400, tds: 600 })).toEqual({
    ph: 7.6,
    ta: 80,
    ch: 400,
    tds: 600,
    salt: 0,
    cya: 0,
    borate: 0,
    fc: 0,
  });
});
