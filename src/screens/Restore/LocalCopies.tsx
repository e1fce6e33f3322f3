import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { LocalCopy } from '../../services/backup/localCopies';
import { createTimestamp } from '../../services/logbook/time';
import { BackupRow } from './BackupRow';

export function LocalCopies({ onSelect }: { onSelect: (name: string) => void }): ReactNode {
  const { t, formatTimePhrase } = useFormat();
  const { backup } = useServices();
  const now = useNow();
  const [copies, setCopies] = useState<LocalCopy[]>([]);

  useEffect(() => {
    void backup.listLocalCopies().then((result) => {
      if (result.status === 'done') setCopies(result.value);
    });
  }, [backup]);

  if (copies.length === 0) return null;
  const undoCopy = copies.find((copy) => copy.kind === 'beforeRestore');
  const otherCopies = copies.filter((copy) => copy !== undoCopy);
  return (
    <Section title={t('backup.restore.localCopies')}>
      {undoCopy && (
        <ListRow
          icon={Undo2}
          title={t('backup.restore.undo')}
          description={t('backup.restore.undoDescription', {
            time: formatTimePhrase(createTimestamp(undoCopy.createdAt), now),
          })}
          onPress={() => onSelect(undoCopy.name)}
        />
      )}
      {otherCopies.map((copy) => (
        <BackupRow
          key={copy.name}
          info={copy}
          description={
            copy.kind === 'beforeRestore' ? t('backup.restore.beforeRestore') : undefined
          }
          onPress={() => onSelect(copy.name)}
        />
      ))}
    </Section>
  );
}
