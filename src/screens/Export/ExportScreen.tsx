import FileBraces from 'lucide-react-native/icons/file-braces';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { OptionRow } from '../../../components/OptionRow';
import { Section } from '../../../components/Section';
import { SegmentedField } from '../../../components/Segmented';
import { Stack } from '../../../components/Stack';
import { StackScreen } from '../../components/StackScreen';
import { TaskProgress } from '../../components/TaskProgress';
import { useExport } from '../../hooks/useExport';
import { useFormat } from '../../hooks/useFormat';
import { usePool, usePools } from '../../hooks/usePools';
import type { ExportRequest } from '../../services/exchange/exchangeService';
import type { StackScreenProps } from '../navigation/routes';

const FILE_TYPES = [
  { value: 'csv', icon: Table },
  { value: 'json', icon: FileBraces },
] as const;

const DECIMAL_MARK_OPTIONS = [
  { value: '.', label: '7.5' },
  { value: ',', label: '7,5' },
] as const;

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { progress, shareExport, cancelExport } = useExport();
  const pool = usePool(route.params.poolId);
  const pools = usePools();
  const [poolId, setPoolId] = useState<ExportRequest['poolId']>(pool.id);
  const [fileType, setFileType] = useState<ExportRequest['fileType']>('csv');
  const [decimalMark, setDecimalMark] = useState(format.decimalMark);

  const footer =
    progress === null ? (
      <Button
        variant="action"
        icon={Share}
        label={t('exporting.share')}
        onPress={() => shareExport({ poolId, fileType, decimalMark })}
      />
    ) : (
      <TaskProgress label={t('exporting.preparing')} fraction={progress} onCancel={cancelExport} />
    );

  return (
    <StackScreen
      title={t('more.link.Export')}
      pool={pools.length === 1 ? pool : undefined}
      layout="flush"
      footer={footer}
      onBack={navigation.goBack}
    >
      {pools.length > 1 && (
        <Section title={t('exporting.scope')}>
          <OptionRow
            role="radio"
            title={pool.name}
            description={format.formatVolume(pool.volumeLitres)}
            isChecked={poolId !== null}
            onPress={() => setPoolId(pool.id)}
          />
          <OptionRow
            role="radio"
            title={t('exporting.allPools')}
            description={format.formatList(pools.map(({ name }) => name))}
            isChecked={poolId === null}
            onPress={() => setPoolId(null)}
          />
        </Section>
      )}
      <Section title={t('exporting.fileTypeLabel')}>
        {FILE_TYPES.map(({ value, icon }) => (
          <OptionRow
            key={value}
            role="radio"
            icon={icon}
            title={t(`exporting.fileType.${value}.title`)}
            description={t(`exporting.fileType.${value}.description`)}
            isChecked={fileType === value}
            onPress={() => setFileType(value)}
          />
        ))}
      </Section>
      {fileType === 'csv' && (
        <Stack padding="lg">
          <SegmentedField
            label={t('exporting.decimalMark')}
            hint={t('exporting.decimalMarkHint')}
            options={DECIMAL_MARK_OPTIONS}
            value={decimalMark}
            onChange={setDecimalMark}
          />
        </Stack>
      )}
    </StackScreen>
  );
}
