import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen, type ScreenProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormat } from '../hooks/useFormat';
import type { Pool } from '../services/logbook/records/pool';

interface StackHeaderProps {
  title: string;
  /** Its name and volume are shown under the title. */
  pool?: Pool;
  onBack?: () => void;
  /** Forms show Close instead of Back. */
  onClose?: () => void;
}

type Props = StackHeaderProps & Omit<ScreenProps, 'header'>;

const StackHeader = memo(function StackHeader({
  title,
  pool,
  onBack,
  onClose,
}: StackHeaderProps): ReactNode {
  const { t, formatPoolLabel } = useFormat();
  return (
    <ScreenHeader
      title={title}
      subtitle={pool && formatPoolLabel(pool)}
      leading={
        onBack && (
          <IconButton icon={ChevronLeft} label={t('common.back')} color="onHero" onPress={onBack} />
        )
      }
      trailing={
        onClose && (
          <IconButton icon={X} label={t('common.close')} color="onHero" onPress={onClose} />
        )
      }
    />
  );
});

export function StackScreen({ title, pool, onBack, onClose, ...screenProps }: Props): ReactNode {
  const header = <StackHeader title={title} pool={pool} onBack={onBack} onClose={onClose} />;
  return <Screen header={header} {...screenProps} />;
}
