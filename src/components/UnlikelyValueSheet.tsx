import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormat } from '../hooks/useFormat';

interface UnlikelyValueSheetProps extends Pick<SheetProps, 'title' | 'closeLabel' | 'onClose'> {
  message: string;
  value: number;
  likelyValue: number | undefined;
  formatValue: (value: number) => string;
  onKeep: () => void;
  onCorrect: (likelyValue: number) => void;
}

/** Asks whether to keep `value` or replace it with `likelyValue`. */
export function UnlikelyValueSheet({
  message,
  value,
  likelyValue,
  formatValue,
  onKeep,
  onCorrect,
  ...sheetProps
}: UnlikelyValueSheetProps): ReactNode {
  const { t } = useFormat();
  const actions = (
    <>
      {likelyValue !== undefined && (
        <Button
          variant="action"
          label={t('common.useValue', { value: formatValue(likelyValue) })}
          onPress={() => onCorrect(likelyValue)}
        />
      )}
      <Button label={t('common.keepValue', { value: formatValue(value) })} onPress={onKeep} />
    </>
  );

  return (
    <Sheet {...sheetProps} actions={actions}>
      <SheetBody>
        <Text>{message}</Text>
      </SheetBody>
    </Sheet>
  );
}
