import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Hero } from '../../../components/Hero';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { formatVerdict } from '../../services/i18n/waterText';
import type { DashboardSnapshot } from './snapshot';

export function VerdictHeader({ snapshot }: { snapshot: DashboardSnapshot }): ReactNode {
  const { pool, assessment, now } = snapshot;
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const { verdict, latestTest } = assessment;
  const hasPlan = verdict.kind === 'outOfRange' || verdict.kind === 'waitingForRetest';
  const testLabel = t(
    verdict.kind === 'retest' ? 'dashboard.action.retest' : 'dashboard.action.test',
  );
  return (
    <Hero>
      <View style={styles.content}>
        <Text role="heading" variant="headline" color="onHero">
          {formatVerdict(verdict, format, '\n')}
        </Text>
        <Text color="onHeroMuted">
          {latestTest
            ? t('dashboard.testedAt', { time: format.formatTimePhrase(latestTest, now) })
            : t('dashboard.firstTestHint')}
        </Text>
        <Button
          variant="action"
          label={hasPlan ? t('dashboard.action.plan') : testLabel}
          onPress={() => navigation.navigate(hasPlan ? 'Plan' : 'TestEditor', { poolId: pool.id })}
          style={styles.button}
        />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.xs },
  button: { marginTop: SPACING.sm },
});
