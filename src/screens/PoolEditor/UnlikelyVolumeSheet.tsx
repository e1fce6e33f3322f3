import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { checkVolume } from '../../services/chemistry/plausibility/checkVolume';
import type { PoolDetails } from './poolForm';

interface UnlikelyVolumeSheetProps {
  details: PoolDetails;
  onConfirm: (details: PoolDetails) => void;
  onClose: () => void;
}

export function UnlikelyVolumeSheet({
  details,
  onConfirm,
  onClose,
}: UnlikelyVolumeSheetProps): ReactNode {
  const { t, units, formatVolume } = useFormat();
  const volume = formatVolume(details.volumeLitres);
  const likelyLitres = checkVolume(details.volumeLitres, details.kind, units.volume)?.likelyValue;
  const actions = (
    <>
      {likelyLitres !== undefined && (
        <Button
          variant="action"
          label={t('pools.unlikelyVolume.use', { volume: formatVolume(likelyLitres) })}
          onPress={() => onConfirm({ ...details, volumeLitres: likelyLitres })}
        />
      )}
      <Button
        label={t('pools.unlikelyVolume.keep', { volume })}
        onPress={() => onConfirm(details)}
      />
    </>
  );
  return (
    <Sheet
      title={t('pools.unlikelyVolume.title')}
      closeLabel={t('pools.unlikelyVolume.change')}
      actions={actions}
      onClose={onClose}
    >
      <SheetBody>
        <Text>{t(`pools.unlikelyVolume.${details.kind}`, { volume })}</Text>
      </SheetBody>
    </Sheet>
  );
}
