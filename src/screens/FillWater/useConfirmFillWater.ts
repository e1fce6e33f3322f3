import { useConfirm } from '../../../components/ConfirmProvider';
import { useFormat } from '../../hooks/useFormat';
import type { Readings } from '../../services/chemistry/parameters';
import { checkFillWater } from '../../services/chemistry/plausibility/checkFillWater';
import { formatReadingIssue } from '../../services/i18n/readingIssueText';
import { FILL_WATER_PARAMETERS } from './fillWaterForm';

/** Returns a function that confirms each unlikely value that differs from `storedValues`. */
export function useConfirmFillWater(
  storedValues: Readings,
): (values: Readings) => Promise<boolean> {
  const format = useFormat();
  const { t } = format;
  const requestConfirmation = useConfirm();
  return async (values) => {
    for (const parameter of FILL_WATER_PARAMETERS) {
      const value = values[parameter];
      if (value === undefined || value === storedValues[parameter]) continue;
      const issue = checkFillWater(parameter, value, format.units);
      if (!issue) continue;
      const name = t(`parameters.name.${parameter}`);
      const valueText = format.formatReadingWithUnit(parameter, value);
      const isConfirmed = await requestConfirmation({
        title: t('testEditor.unlikelyReading.title', { name, value: valueText }),
        message: formatReadingIssue(parameter, issue, format),
        confirmLabel: t('common.keepValue', { value: valueText }),
        cancelLabel: t('testEditor.unlikelyReading.change'),
      });
      if (!isConfirmed) return false;
    }
    return true;
  };
}
