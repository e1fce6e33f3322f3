import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { StackScreen } from './StackScreen';

interface FormScreenProps extends Pick<
  ComponentProps<typeof StackScreen>,
  'title' | 'pool' | 'layout' | 'children'
> {
  saveLabel?: string;
  isSaving: boolean;
  onSave: () => void;
  onClose: () => void;
}

/** A screen with Close in its header and Save in its footer. */
export function FormScreen({
  saveLabel,
  isSaving,
  onSave,
  ...screenProps
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <Button
      variant="action"
      label={saveLabel ?? t('common.save')}
      isBusy={isSaving}
      onPress={onSave}
    />
  );
  return <StackScreen avoidsKeyboard {...screenProps} footer={footer} />;
}
