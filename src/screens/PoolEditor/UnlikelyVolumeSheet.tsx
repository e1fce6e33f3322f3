import type { ReactNode } from 'react';

import { UnlikelyValueSheet } from '../../components/UnlikelyValueSheet';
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
  const { kind, volumeLitres } = details;
  return (
    <UnlikelyValueSheet
      title={t('pools.unlikelyVolume.title')}
      message={t(`pools.unlikelyVolume.${kind}`, { volume: formatVolume(volumeLitres) })}
      closeLabel={t('pools.unlikelyVolume.change')}
      value={volumeLitres}
      likelyValue={checkVolume(volumeLitres, kind, units.volume)?.likelyValue}
      formatValue={formatVolume}
      onKeep={() => onConfirm(details)}
      onCorrect={(likelyLitres) => onConfirm({ ...details, volumeLitres: likelyLitres })}
      onClose={onClose}
    />
  );
}
