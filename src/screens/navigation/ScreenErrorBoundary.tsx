import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useExport } from '../../hooks/useExport';
import { useFormat } from '../../hooks/useFormat';

function ScreenError({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t, decimalMark } = useFormat();
  const navigation = useNavigation();
  const { progress, shareExport } = useExport();
  return (
    <Screen layout="flush">
      <EmptyState
        icon={TriangleAlert}
        title={t('common.screenError.title')}
        message={t('common.screenError.message')}
      >
        {navigation.canGoBack() && (
          <Button variant="action" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Button label={t('common.screenError.retry')} onPress={resetErrorBoundary} />
        {/* JSON, because it holds only stored values and the error may come from a derived one. */}
        <Button
          icon={Share}
          label={t('common.screenError.export')}
          isBusy={progress !== null}
          onPress={() => shareExport({ poolId: null, fileType: 'json', decimalMark })}
        />
      </EmptyState>
    </Screen>
  );
}

/** A render error replaces only the screen that threw it. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={ScreenError}>{children}</ErrorBoundary>;
}
