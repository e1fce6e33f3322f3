import { useConfirm } from '../../../components/ConfirmProvider';
import { useFormat } from '../../hooks/useFormat';
import { isDerivedParameter, type Parameter } from '../../services/chemistry/parameters';
import { isLikelyReading } from '../../services/chemistry/plausibility/likelyRanges';
import { formatBoundWithUnit } from '../../services/i18n/waterText';

/** Returns a function that requests confirmation of an unlikely `ideal`, the target of doses. */
export function useConfirmIdeal(parameter: Parameter): (ideal: number) => Promise<boolean> {
  const format = useFormat();
  const { t } = format;
  const requestConfirmation = useConfirm();
  return async (ideal) => {
    if (isDerivedParameter(parameter) || isLikelyReading(parameter, ideal)) return true;
    const value = formatBoundWithUnit(parameter, ideal, format);
    return requestConfirmation({
      title: t('targets.unlikely.title'),
      message: t('targets.unlikely.message', {
        value,
        name: t(`parameters.inSentence.${parameter}`),
      }),
      confirmLabel: t('common.keepValue', { value }),
      cancelLabel: t('targets.unlikely.change'),
    });
  };
}
