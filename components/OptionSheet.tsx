import type { ReactNode } from 'react';

import { OptionRow } from './OptionRow';
import { Section } from './Section';
import type { Option } from './Segmented';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A list of options in a sheet. Choosing one closes it. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Section>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            title={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
