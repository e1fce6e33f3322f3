import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hero } from '../../../components/Hero';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { formatTestAge, formatVerdict } from '../../services/i18n/waterText';
import { MainButton } from './MainButton';
import type { DashboardSnapshot } from './snapshot';

export function VerdictHeader({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { verdict, latestTest } = snapshot.assessment;
  const format = useFormat();
  const { t } = format;
  return (
    <Hero>
      <View style={styles.content}>
        <Stack gap="xs">
          <Text role="heading" variant="headline" color="onHero">
            {formatVerdict(verdict, format, '\n')}
          </Text>
          <Text color="onHeroMuted">
            {latestTest
              ? formatTestAge(latestTest, format, snapshot.now)
              : t('dashboard.firstTestHint')}
          </Text>
        </Stack>
        <MainButton snapshot={snapshot} />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
});
