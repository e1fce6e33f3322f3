import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import type { Parameter } from '../../services/chemistry/parameters';

interface GuideButtonProps {
  poolId: string;
  parameter: Parameter;
}

export const GuideButton = memo(function GuideButton({
  poolId,
  parameter,
}: GuideButtonProps): ReactNode {
  const { t } = useFormat();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Info}
      color="outline"
      label={t('dashboard.reading.about', { name: t(`parameters.inSentence.${parameter}`) })}
      onPress={() => navigation.navigate('GuideArticle', { poolId, topic: parameter })}
    />
  );
});
