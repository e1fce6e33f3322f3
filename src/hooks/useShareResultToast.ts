import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/toast/ToastProvider';
import type { ShareResult } from '../services/platform/files';

/** Returns a function that reports the outcome of sharing an export or backup file. */
export function useShareResultToast(): (result: ShareResult) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (result) =>
    showToast({ message: t(`exporting.result.${result}`), isError: result === 'unavailable' });
}
