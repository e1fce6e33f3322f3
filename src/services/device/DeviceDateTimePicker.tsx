import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Appearance, Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../platform/dateTimePicker';

interface AndroidStep {
  mode: 'date' | 'time';
  value: Date;
}

/**
 * Android has no combined dialog, so 'datetime' opens two in turn. The library's component is not
 * used, because it reopens its dialog whenever a handler changes.
 */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, maximumDate, is24Hour, labels, theme, onConfirm, onCancel } = props;
  const [step, setStep] = useState<AndroidStep>({
    mode: mode === 'time' ? 'time' : 'date',
    value: props.value,
  });

  const finishStep = useEffectEvent((date?: Date) => {
    if (!date) onCancel();
    else if (mode === 'datetime' && step.mode === 'date') setStep({ mode: 'time', value: date });
    else onConfirm(date);
  });

  const getDialogOptions = useEffectEvent(() => ({
    maximumDate,
    is24Hour,
    positiveButton: { label: labels.confirm, textColor: theme.accentColor },
    negativeButton: { label: labels.cancel, textColor: theme.accentColor },
  }));

  useEffect(() => {
    // The dialogs take the activity's colour scheme, which is otherwise the system's.
    Appearance.setColorScheme(theme.scheme);
    return () => Appearance.setColorScheme('unspecified');
  }, [theme.scheme]);

  useEffect(() => {
    let isOpen = true;

    function closeDialog(date?: Date): void {
      if (!isOpen) return;
      isOpen = false;
      finishStep(date);
    }

    DateTimePickerAndroid.open({
      ...step,
      ...getDialogOptions(),
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(step.mode);
      isOpen = false;
    };
  }, [step]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { mode, maximumDate, language, is24Hour, theme, renderSheet, onConfirm } = props;
  const [date, setDate] = useState(props.value);
  // UIDatePicker takes its hour cycle from the locale.
  const englishLocale = is24Hour ? 'en-GB' : 'en-US';
  const picker = (
    <NativeDateTimePicker
      display="spinner"
      mode={mode}
      value={date}
      maximumDate={maximumDate}
      locale={language === 'en' ? englishLocale : language}
      themeVariant={theme.scheme}
      textColor={theme.textColor}
      onValueChange={(_event, nextDate) => setDate(nextDate)}
      style={styles.iosPicker}
    />
  );
  return renderSheet(picker, () => onConfirm(date));
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
