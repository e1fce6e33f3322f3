import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SegmentedField } from '../../../components/Segmented';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { RegionalSettingsFields } from '../../components/RegionalSettingsFields';
import { StackScreen } from '../../components/StackScreen';
import { useActivePool } from '../../hooks/usePools';
import { useSettings } from '../../hooks/useSettings';
import { THEME_MODES } from '../../services/logbook/records/settings';
import type { StackScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const pool = useActivePool();
  return (
    <StackScreen title={t('more.link.Settings')} layout="flush" onBack={navigation.goBack}>
      <Stack gap="lg" padding="lg">
        <RegionalSettingsFields settings={settings} onChange={updateSettings} />
      </Stack>
      <Divider />
      <Section>
        <ListRow
          title={t('settings.eachUnit')}
          description={t('settings.eachUnitHint')}
          onPress={() => navigation.navigate('Units')}
        />
      </Section>
      <Stack padding="lg">
        <SegmentedField
          label={t('settings.themeLabel')}
          options={THEME_MODES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Stack>
      <Divider />
      <Section>
        <SwitchRow
          title={t('settings.highContrast')}
          description={t('settings.highContrastHint')}
          isOn={settings.highContrast}
          onChange={(highContrast) => updateSettings({ highContrast })}
        />
        <ListRow title={t('more.link.Backup')} onPress={() => navigation.navigate('Backup')} />
        <ListRow
          title={t('more.link.Export')}
          onPress={() => navigation.navigate('Export', { poolId: pool.id })}
        />
      </Section>
    </StackScreen>
  );
}
