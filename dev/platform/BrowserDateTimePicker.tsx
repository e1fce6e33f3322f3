import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactNode, useState } from 'react';

import { TEXT_STYLES } from '../../components/theme/typography';
import type { DateTimePickerProps } from '../../src/services/platform/dateTimePicker';

const INPUT_FORMATS = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { value, maximumDate, labels, theme, renderSheet, onConfirm, onCancel } = props;
  const { type, pattern } = INPUT_FORMATS[props.mode];
  // The browser reports an incomplete date as an empty string.
  const [text, setText] = useState(() => format(value, pattern));
  const input = (
    <input
      type={type}
      aria-label={labels.title}
      value={text}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) => setText(event.target.value)}
      style={{
        margin: '0 16px',
        padding: 14,
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
        color: theme.textColor,
        colorScheme: theme.scheme,
        background: 'transparent',
        border: `2px solid ${theme.accentColor}`,
        borderRadius: 8,
      }}
    />
  );
  return renderSheet(input, () => (text ? onConfirm(parse(text, pattern, value)) : onCancel()));
}
