import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Hero } from '../../../components/Hero';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { RegionalSettingsFields } from '../../components/RegionalSettingsFields';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../navigation/routes';

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const footer = (
    <>
      <Button
        variant="action"
        label={t('onboarding.createPool')}
        onPress={() => navigation.navigate('PoolEditor', {})}
      />
      <Button
        variant="text"
        label={t('backup.restore.link')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
  return (
    <Screen layout="flush" footer={footer}>
      <Hero>
        <Stack gap="sm" padding="lg" style={styles.introduction}>
          <Text role="heading" variant="display" color="onHero">
            Limpid
          </Text>
          <Text variant="title" color="onHeroMuted">
            {t('onboarding.tagline')}
          </Text>
        </Stack>
      </Hero>
      <Stack gap="lg" padding="lg">
        <RegionalSettingsFields settings={settings} onChange={updateSettings} />
        <Text variant="caption" color="textMuted">
          {t('onboarding.privacy')}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.xxl, paddingBottom: SPACING.xl },
});
