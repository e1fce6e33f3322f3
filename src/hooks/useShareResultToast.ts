import { useToast } from '../../components/toast/ToastProvider';
import type { ShareResult } from '../services/platform/files';
import { useFormat } from './useFormat';

/** Returns a function that reports the outcome of sharing an export or backup file. */
export function useShareResultToast(): (result: ShareResult) => void {
  const { t } = useFormat();
  const { showToast } = useToast();
  return (result) =>
    showToast({ message: t(`exporting.result.${result}`), isError: result === 'unavailable' });
}
