import { createElement, type ReactNode, useContext } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../components/theme/ThemeProvider';
import { useFormat } from '../hooks/useFormat';
import type { DateTimePickerProps } from '../services/platform/dateTimePicker';
import { DateTimePickerContext } from './DateTimePickerContext';

type Props = { title: string } & Pick<
  DateTimePickerProps,
  'value' | 'maximumDate' | 'mode' | 'onConfirm' | 'onCancel'
>;

/** The platform's picker in the app's language and theme. It is open while it is mounted. */
export function DateTimePicker({ title, ...props }: Props): ReactNode {
  const platformPicker = useContext(DateTimePickerContext);
  const { t, language, is24Hour } = useFormat();
  const { colors, isDark } = useTheme();
  if (!platformPicker) throw new Error('DateTimePicker requires a DateTimePickerContext ancestor');

  const labels = { title, confirm: t('common.done'), cancel: t('common.cancel') };
  return createElement(platformPicker, {
    ...props,
    language,
    is24Hour,
    labels,
    theme: {
      scheme: isDark ? 'dark' : 'light',
      textColor: colors.text,
      accentColor: colors.primary,
    },
    renderSheet: (picker, onConfirm) => (
      <Sheet
        title={title}
        closeLabel={labels.cancel}
        onClose={props.onCancel}
        actions={<Button variant="action" label={labels.confirm} onPress={onConfirm} />}
      >
        {picker}
      </Sheet>
    ),
  });
}
