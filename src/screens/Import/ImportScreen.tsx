import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { TaskProgress } from '../../components/TaskProgress';
import { useFormat } from '../../hooks/useFormat';
import { usePool } from '../../hooks/usePools';
import type { StackScreenProps } from '../navigation/routes';
import { DoneStep } from './DoneStep';
import { formatRefusal } from './importText';
import { PreviewStep } from './PreviewStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ navigation, route }: StackScreenProps<'Import'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const pool = usePool(route.params.poolId);
  const { step, setStep, progress, cancelReading, chooseFile, reviseDraft } = useImportFlow(
    pool.id,
  );

  const progressFooter =
    progress === null ? null : (
      <TaskProgress label={t('importing.reading')} fraction={progress} onCancel={cancelReading} />
    );

  if (step.kind === 'done') {
    return (
      <DoneStep
        preview={step.draft.preview}
        onUndone={() => setStep({ ...step, kind: 'preview' })}
        onSeeHistory={() => navigation.popTo('Home', { screen: 'History' })}
        onBack={navigation.goBack}
      />
    );
  }
  if (step.kind === 'preview') {
    return (
      <PreviewStep
        draft={step.draft}
        progressFooter={progressFooter}
        onChoose={(choices) => reviseDraft(step.draft, { ...step.draft.choices, ...choices })}
        onChooseFile={chooseFile}
        onImported={() => setStep({ ...step, kind: 'done' })}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <StackScreen
      title={t('importing.title')}
      pool={pool}
      onBack={navigation.goBack}
      footer={
        progressFooter ?? (
          <Button variant="action" label={t('importing.chooseFile')} onPress={chooseFile} />
        )
      }
    >
      {step.refusal && (
        <Notice
          tone="danger"
          title={t('importing.refusalTitle')}
          message={formatRefusal(step.refusal, format)}
        />
      )}
      <EmptyState
        icon={FileDown}
        title={t('importing.start.title')}
        message={t('importing.start.message')}
      />
    </StackScreen>
  );
}
