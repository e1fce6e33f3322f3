import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { useFormat } from './useFormat';
import { useExclusiveWrite } from './useWrite';

interface FormExit {
  isSaving: boolean;
  /** Runs `write` once, then `exit`, which defaults to going back. A failure keeps the form open. */
  saveAndExit: (write: () => Promise<unknown>, exit?: () => void) => Promise<void>;
}

/** Handles saving and closing a form. Closing requires confirmation while `isDirty`. */
export function useFormExit(isDirty: boolean, onDiscard?: () => void): FormExit {
  const { t } = useFormat();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { runWrite, isWriting } = useExclusiveWrite();
  // The form stays tappable during its closing transition.
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (!canLeave) return;
    if (!isSavedRef.current) onDiscard?.();
    navigation.dispatch(data.action);
  });

  return {
    isSaving: isWriting,
    async saveAndExit(write, exit) {
      if (isSavedRef.current || !(await runWrite(write))) return;
      isSavedRef.current = true;
      if (exit) exit();
      else navigation.goBack();
    },
  };
}
