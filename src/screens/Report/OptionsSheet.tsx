import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { SegmentedField } from '../../../components/Segmented';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { RegionalSettingsFields } from '../../components/RegionalSettingsFields';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import {
  PAPER_SIZES,
  REPORT_OUTPUTS,
  type ReportSettings,
  reportSettingsSchema,
} from '../../services/logbook/records/reportSettings';
import { MAX_BUSINESS_NAME_LENGTH } from '../../services/logbook/records/settings';
import { type ReportOptions, resolveCustomerSettings, resolvePaperSize } from './reportOptions';

interface OptionsSheetProps {
  initialOptions: ReportOptions;
  /** Every way of closing the sheet keeps the changes. */
  onClose: (options: ReportOptions) => void;
}

export function OptionsSheet({ initialOptions, onClose }: OptionsSheetProps): ReactNode {
  const { t } = useFormat();
  const { locale } = useServices();
  const { settings } = useSettings();
  const [businessName, setBusinessName] = useState(initialOptions.businessName);
  const [draft, setDraft] = useState<ReportSettings>(initialOptions);
  const { output, paperSize } = draft;
  const hasCustomerSettings = Boolean(draft.language ?? draft.dateFormat ?? draft.unitSystem);

  function updateDraft(update: Partial<ReportSettings>): void {
    // Parsing drops the app-only keys that RegionalSettingsFields also sets.
    setDraft(reportSettingsSchema.parse({ ...draft, ...update }));
  }

  return (
    <Sheet
      title={t('report.options.title')}
      closeLabel={t('common.done')}
      onClose={() => onClose({ ...draft, businessName: businessName.trim() })}
    >
      <SheetBody>
        <TextField
          label={t('report.options.businessName')}
          value={businessName}
          maxLength={MAX_BUSINESS_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setBusinessName}
        />
        <SegmentedField
          label={t('report.options.output')}
          options={REPORT_OUTPUTS.map((value) => ({ value, label: t(`report.output.${value}`) }))}
          value={output}
          onChange={(value) => updateDraft({ output: value })}
        />
        {output === 'pdf' && (
          <SegmentedField
            label={t('report.options.paperSize')}
            options={PAPER_SIZES.map((value) => ({ value, label: t(`report.paperSize.${value}`) }))}
            value={resolvePaperSize(draft, locale)}
            onChange={(value) => updateDraft({ paperSize: value })}
          />
        )}
        <RegionalSettingsFields
          settings={resolveCustomerSettings(draft, settings)}
          onChange={updateDraft}
        />
        {hasCustomerSettings && (
          <Button
            variant="text"
            label={t('report.options.reset')}
            onPress={() => setDraft({ output, paperSize })}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
