import { buildAddition, buildLog, buildPool, NOW } from '../../../../test/builders';
import { buildProduct } from '../../../../test/chemistry';
import { HOUR_MS, MINUTE_MS } from '../time';
import { findMixingConflict } from './mixingConflict';
import { createProductCatalog } from './productCatalog';

const catalog = createProductCatalog(buildPool(), []);

test.each([
  ['dichlor', 10, 'hydrochloric-acid', NOW + 20 * MINUTE_MS],
  ['sodium-bisulfate', 29, 'bromine-blend', NOW + MINUTE_MS],
  ['sodium-thiosulfate', 10, 'hydrochloric-acid', NOW + 20 * MINUTE_MS],
  ['dichlor', 30, 'hydrochloric-acid', undefined],
  ['salt', 10, 'hydrochloric-acid', NOW + 10 * MINUTE_MS],
  ['sodium-hydroxide', 10, 'hydrochloric-acid', NOW + 20 * MINUTE_MS],
  ['sodium-carbonate', 60, 'calcium-chloride', NOW + 23 * HOUR_MS],
])('the wait for %s, %d minutes after %s', (productId, ageMinutes, chemicalId, expectedEnd) => {
  const log = buildLog({
    additions: [buildAddition({ chemicalId, at: NOW - ageMinutes * MINUTE_MS })],
  });
  expect(findMixingConflict(catalog, log, buildProduct(productId), NOW)?.endsAt).toBe(expectedEnd);
});
