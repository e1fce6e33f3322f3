import { useToast } from '../../components/toast/ToastProvider';
import type { ExportRequest } from '../services/exchange/exchangeService';
import { useFormat } from './useFormat';
import { useServices } from './useServices';
import { useShareResultToast } from './useShareResultToast';
import { useTask } from './useTask';

interface ExportControls {
  /** From 0 to 1, or null while no export runs. */
  progress: number | null;
  /** Opens the share sheet and reports the outcome in a toast. */
  shareExport: (request: Omit<ExportRequest, 'format'>) => Promise<void>;
  cancelExport: () => void;
}

export function useExport(): ExportControls {
  const format = useFormat();
  const { t } = format;
  const { exchange } = useServices();
  const { showToast } = useToast();
  const showShareResult = useShareResultToast();
  const { progress, runTask, cancelTask } = useTask();

  const shareExport: ExportControls['shareExport'] = async (request) => {
    try {
      const result = await runTask((options) =>
        exchange.exportLog({ ...request, format }, options),
      );
      if (result) showShareResult(result);
    } catch {
      showToast({ message: t('exporting.result.failed'), isError: true });
    }
  };

  return { progress, shareExport, cancelExport: cancelTask };
}
