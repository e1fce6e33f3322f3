import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '../../hooks/useServices';
import type { Report } from '../../services/report/report';
import type { ReportRequest } from '../../services/report/reportService';

/** Undefined while it loads, so an outdated report is never sent. Null when the span is empty. */
export function useReport({ pool, kind, span, format }: ReportRequest): Report | null | undefined {
  const { report: reportService } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<{ request: ReportRequest; report: Report | null }>();
  const { startTime, endTime } = span;
  const request = useMemo(
    () => ({ pool, kind, span: { startTime, endTime }, format }),
    [pool, kind, startTime, endTime, format],
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    reportService.loadReport(request, signal).then(
      (report) => {
        if (!signal.aborted) setResult({ request, report });
      },
      (error: unknown) => {
        if (!signal.aborted) showBoundary(error);
      },
    );
    return () => controller.abort();
  }, [reportService, request, showBoundary]);

  return result?.request === request ? result.report : undefined;
}
