import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { StackScreen } from '../../components/StackScreen';
import { getCleanupMethod } from '../../services/logbook/cleanup/cleanupMethod';
import { REPLACE_WATER_ID } from '../../services/logbook/maintenanceItems';
import type { Pool } from '../../services/logbook/records/pool';
import { useCleanupActions } from './useCleanupActions';

const STAGES = ['prepare', 'treat', 'finish'] as const;

export function CleanupIntro({ pool }: { pool: Pool }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startCleanup } = useCleanupActions(pool);
  const method = getCleanupMethod(pool);
  const startActions = {
    slam: startCleanup,
    refill: () =>
      navigation.navigate('MaintenanceEditor', {
        poolId: pool.id,
        prefill: { itemIds: ['purge-pipes', 'clean-filter', REPLACE_WATER_ID], replacedPct: 100 },
      }),
    bromineShock: () =>
      navigation.navigate('AdditionEditor', {
        poolId: pool.id,
        prefill: { chemicalId: 'sodium-hypochlorite' },
      }),
  };

  return (
    <StackScreen
      layout="flush"
      title={t('more.link.Cleanup')}
      pool={pool}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="action"
          label={t(`cleanup.method.${method}.action`)}
          onPress={startActions[method]}
        />
      }
    >
      <Stack gap="md" padding="lg">
        <Text>{t(`cleanup.method.${method}.summary`)}</Text>
        <Notice tone="warning" message={t(`cleanup.method.${method}.note`)} />
      </Stack>
      <Section>
        {STAGES.map((stage, index) => (
          <Stack key={stage} padding="lg">
            <Row gap="lg" align="flex-start">
              <Text variant="headline" color="primary">
                {index + 1}
              </Text>
              <Stack style={styles.stage}>
                <Text variant="label">{t(`cleanup.method.${method}.${stage}.title`)}</Text>
                <Text color="textMuted">{t(`cleanup.method.${method}.${stage}.body`)}</Text>
              </Stack>
            </Row>
          </Stack>
        ))}
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
