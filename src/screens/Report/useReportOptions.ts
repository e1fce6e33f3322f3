import { useState } from 'react';

import { useActions } from '../../hooks/useActions';
import { useSettings } from '../../hooks/useSettings';
import { useWrite } from '../../hooks/useWrite';
import type { Pool } from '../../services/logbook/records/pool';
import type { ReportOptions } from './reportOptions';

/** The options are also held in state, so that they apply to this report even if saving fails. */
export function useReportOptions(pool: Pool): {
  options: ReportOptions;
  saveOptions: (options: ReportOptions) => void;
} {
  const actions = useActions();
  const runWrite = useWrite();
  const { settings } = useSettings();
  const [options, setOptions] = useState({ ...pool.report, businessName: settings.businessName });

  function saveOptions(newOptions: ReportOptions): void {
    const { businessName, ...report } = newOptions;
    setOptions(newOptions);
    void runWrite(async () => {
      await actions.updatePool(pool.id, () => ({ report }));
      await actions.updateSettings({ businessName });
    });
  }

  return { options, saveOptions };
}
