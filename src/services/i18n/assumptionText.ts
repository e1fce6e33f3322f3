import type { Assumption } from '../chemistry/model/water';
import type { Formatter } from './formatter';
import { formatEstimateWithUnit } from './waterText';

/** "Not tested, so assumed: salt 1,000 ppm and borate 0 ppm." Undefined if there are none. */
export function formatAssumptions(
  assumptions: readonly Assumption[],
  format: Formatter,
): string | undefined {
  if (assumptions.length === 0) return undefined;
  const items = assumptions.map(({ parameter, value }) =>
    format.t('calculator.assumption', {
      name: format.t(`parameters.inSentence.${parameter}`),
      value: formatEstimateWithUnit(parameter, value, format),
    }),
  );
  return format.t('calculator.assumed', { list: format.formatList(items) });
}
