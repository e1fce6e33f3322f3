import type { ReactNode } from 'react';

import { type Option, SegmentedField } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useSettings } from '../../hooks/useSettings';
import { type Quantity, UNIT_OPTIONS } from '../../services/chemistry/unitPreferences';
import type { Formatter } from '../../services/i18n/formatter';
import type { StackScreenProps } from '../navigation/routes';

const QUANTITIES = Object.keys(UNIT_OPTIONS) as Quantity[];

function getUnitOptions(quantity: Quantity, { t, formatUnit }: Formatter): Option<string>[] {
  if (quantity === 'dose') {
    return UNIT_OPTIONS.dose.map((value) => ({ value, label: t(`settings.doseSystem.${value}`) }));
  }
  return UNIT_OPTIONS[quantity].map((value) => ({
    value,
    label: value === 'gal' ? t('settings.usGallon') : formatUnit(value),
  }));
}

export function UnitsScreen({ navigation }: StackScreenProps<'Units'>): ReactNode {
  const format = useFormat();
  const { t, units } = format;
  const { settings, updateSettings } = useSettings();
  return (
    <StackScreen title={t('settings.units')} onBack={navigation.goBack}>
      <Text color="textMuted">{t('settings.displayOnly')}</Text>
      {QUANTITIES.map((quantity) => (
        <SegmentedField
          key={quantity}
          label={t(`settings.quantity.${quantity}`)}
          options={getUnitOptions(quantity, format)}
          value={units[quantity]}
          onChange={(unit) =>
            updateSettings({ unitOverrides: { ...settings.unitOverrides, [quantity]: unit } })
          }
        />
      ))}
    </StackScreen>
  );
}
