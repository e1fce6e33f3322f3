import type { Assumption } from '../../services/chemistry/model/water';
import type { Formatter } from '../../services/i18n/formatter';

/** "Not tested, so assumed: salt 1,000 ppm and borate 0 ppm." Undefined if there are none. */
export function formatAssumptions(
  assumptions: readonly Assumption[],
  format: Formatter,
): string | undefined {
  if (assumptions.length === 0) return undefined;
  const items = assumptions.map(({ parameter, value }) =>
    format.t('calculator.assumption', {
      name: format.t(`parameters.inSentence.${parameter}`),
      value: format.appendUnit(parameter, format.formatEstimate(parameter, value)),
    }),
  );
  return format.t('calculator.assumed', { list: format.formatList(items) });
}
