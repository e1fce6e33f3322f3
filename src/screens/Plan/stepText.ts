import type { Formatter } from '../../services/i18n/formatter';
import {
  formatAdjustment,
  formatDoseAmount,
  formatProductName,
} from '../../services/i18n/productText';
import type { DoseStep, ProductReason, Step } from '../../services/logbook/plan/steps';
import type { StepPurpose } from '../../services/logbook/records/planChoices';

/** "Lower pH", "Replace water". */
export function formatPurpose(purpose: StepPurpose, format: Formatter): string {
  const { t } = format;
  if (purpose.kind === 'dose') return formatAdjustment(purpose, format);
  return t(`plan.purpose.${purpose.kind}`, {
    name: t(`parameters.inSentence.${purpose.parameter}`),
  });
}

/** "Liquid chlorine, 38 fl oz". */
export function formatStepSummary(step: Step, format: Formatter): string {
  if (step.kind !== 'dose') return formatPurpose(step, format);
  return `${formatProductName(step.product, format)}, ${formatDoseAmount(step.dose, format)}`;
}

function formatProductReason(reason: ProductReason, format: Formatter): string | undefined {
  if (reason.kind === 'default' || reason.kind === 'chosen') return undefined;
  if (reason.kind !== 'sideEffect') return format.t(`plan.productReason.${reason.kind}`);
  return format.t(`plan.sideEffect.${reason.parameter}`, {
    product: formatProductName(reason.avoidedProduct, format),
  });
}

/** The reasons for the step's product and amount. Empty when both are the defaults. */
export function formatDoseReasons(
  { productReason, amountSource }: DoseStep,
  format: Formatter,
): string {
  const amountReason = amountSource !== 'need' && format.t(`plan.amountSource.${amountSource}`);
  return [formatProductReason(productReason, format), amountReason].filter(Boolean).join(' ');
}
