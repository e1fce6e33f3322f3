import type { ReactNode } from 'react';

import { SegmentedField } from '../../components/Segmented';
import { useFormat } from '../hooks/useFormat';
import { UNIT_SYSTEMS } from '../services/chemistry/unitPreferences';
import { LANGUAGE_NAMES } from '../services/i18n/translations';
import { DATE_FORMATS, LANGUAGES, type Settings } from '../services/logbook/records/settings';

/** A day above 12, so that the order of day and month is visible. */
const SAMPLE_DATE = { at: Date.UTC(2026, 11, 31), utcOffsetMinutes: 0 };

interface RegionalSettingsFieldsProps {
  settings: Settings;
  onChange: (update: Partial<Settings>) => void;
}

export function RegionalSettingsFields({
  settings,
  onChange,
}: RegionalSettingsFieldsProps): ReactNode {
  const { t, formatDate } = useFormat();
  const hasUnitOverrides = Object.keys(settings.unitOverrides).length > 0;
  return (
    <>
      <SegmentedField
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={settings.language}
        onChange={(language) => onChange({ language })}
      />
      <SegmentedField
        isCompact
        label={t('settings.dateFormat')}
        options={DATE_FORMATS.map((value) => ({ value, label: formatDate(SAMPLE_DATE, value) }))}
        value={settings.dateFormat}
        onChange={(dateFormat) => onChange({ dateFormat })}
      />
      <SegmentedField
        label={t('settings.units')}
        hint={hasUnitOverrides ? t('settings.overridesHint') : undefined}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.unitSystem.${value}`) }))}
        value={settings.unitSystem}
        onChange={(unitSystem) => onChange({ unitSystem, unitOverrides: {} })}
      />
    </>
  );
}
