import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useToast } from '../../../components/toast/ToastProvider';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import type { ShareResult } from '../../services/platform/files';
import type { Report } from '../../services/report/report';
import { renderReportHtml } from './output/reportHtml';
import { renderReportText } from './output/reportText';
import { type ReportOptions, resolvePaperSize } from './reportOptions';

interface SendButtonProps {
  /** Undefined while it loads. */
  report: Report | undefined;
  options: ReportOptions;
}

export function SendButton({ report, options }: SendButtonProps): ReactNode {
  const { t } = useFormat();
  const { report: reportService, locale } = useServices();
  const { showToast } = useToast();
  const { progress, runTask } = useTask();
  const { output, businessName } = options;

  function openShareSheet(loadedReport: Report): Promise<ShareResult> {
    if (output === 'text') {
      return reportService.shareText(renderReportText(loadedReport, businessName));
    }
    const paperSize = resolvePaperSize(options, locale);
    const html = renderReportHtml(loadedReport, businessName, paperSize);
    return reportService.sharePdf(loadedReport, { html, paperSize });
  }

  async function sendReport(): Promise<void> {
    if (!report) return;
    const result = await runTask(() => openShareSheet(report)).catch(() => 'failed' as const);
    if (!result) return;
    const isError = result === 'failed' || result === 'unavailable';
    showToast({ message: t(`report.result.${result}`), isError });
  }

  return (
    <Button
      variant="action"
      icon={Send}
      label={t(`report.send.${output}`)}
      isDisabled={!report}
      isBusy={progress !== null}
      onPress={sendReport}
    />
  );
}
