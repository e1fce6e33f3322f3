import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { LabelledHeadline } from '../../../components/LabelledHeadline';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Spinner } from '../../../components/Spinner';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RecordCountTable } from '../../components/RecordCountTable';
import { useFormat } from '../../hooks/useFormat';
import type { Snapshot } from '../../services/backup/snapshot/snapshotFormat';
import { createTimestamp } from '../../services/logbook/time';
import { type StartupFailureProps, useRecoveryActions } from './useRecoveryActions';

function LatestCopy({ copy }: { copy: Snapshot }): ReactNode {
  const { t, formatDate, formatTime } = useFormat();
  const timestamp = createTimestamp(copy.createdAt);
  const title = t('backup.startup.inCopy');
  return (
    <>
      <Stack padding="lg">
        <LabelledHeadline
          label={t('backup.startup.latestCopy')}
          value={`${formatDate(timestamp)}, ${formatTime(timestamp)}`}
        />
      </Stack>
      <Divider />
      <RecordCountTable columns={[{ title, records: copy.records }]} />
    </>
  );
}

export function StartupFailureScreen(props: StartupFailureProps): ReactNode {
  const { error, recovery } = props;
  const { t } = useFormat();
  const { isBusy, restartApp, restoreCopy, startWithoutData } = useRecoveryActions(props);
  // Undefined while loading.
  const [copy, setCopy] = useState<Snapshot | null>();
  const failure = recovery.getFailure(error);

  useEffect(() => {
    void recovery.findLatestCopy().then(setCopy);
  }, [recovery]);

  const footer = copy && (
    <Button
      // With a newer database, updating the app is the better choice: it loses nothing.
      variant={failure === 'newerVersion' ? 'outline' : 'action'}
      label={t('backup.startup.restoreCopy')}
      isBusy={isBusy}
      onPress={() => restoreCopy(copy)}
    />
  );
  return (
    <Screen
      layout="flush"
      header={<ScreenHeader title={t('backup.startup.title')} />}
      footer={footer}
    >
      <Stack gap="md" padding="lg">
        <Text role="alert">{t(`backup.startup.cause.${failure}`)}</Text>
        {copy === undefined && <Spinner />}
        {copy === null && <Text>{t('backup.startup.noCopy')}</Text>}
      </Stack>
      {copy && <LatestCopy copy={copy} />}
      <Stack gap="sm" padding="lg">
        <Button label={t('backup.startup.retry')} isDisabled={isBusy} onPress={restartApp} />
        <Button
          variant="text"
          label={t('backup.startup.startOver.button')}
          isDisabled={isBusy}
          onPress={startWithoutData}
        />
        {failure === 'unreadable' && (
          <Text selectable variant="caption" color="textMuted">
            {t('backup.startup.detail', { detail: String(error) })}
          </Text>
        )}
      </Stack>
    </Screen>
  );
}
