import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_TARGET, SPACING } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../services/chemistry/parameters';
import type { Adjustment } from '../../services/chemistry/products/product';
import { getStatus } from '../../services/chemistry/targets/targetRange';
import { formatAdjustment } from '../../services/i18n/productText';
import { listCalculatorDirections } from '../../services/logbook/calculator/calculatorAdjustments';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import type { WaterInputs } from './useWaterInputs';

interface AdjustmentPickerProps {
  catalog: ProductCatalog;
  water: WaterInputs;
  value: Adjustment;
  onChange: (adjustment: Adjustment) => void;
}

function AdjustmentRow({
  parameter,
  catalog,
  water,
  value,
  onChange,
}: AdjustmentPickerProps & { parameter: MeasuredParameter }): ReactNode {
  const format = useFormat();
  const name = format.t(`parameters.name.${parameter}`);
  const reading = water.readings[parameter];
  const target = water.targets[parameter];
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <View style={styles.name}>
        <Text variant="label">{name}</Text>
        {reading !== undefined && (
          <Row wrap>
            <Text variant="caption" color="textMuted">
              {format.formatReadingWithUnit(parameter, reading)}
            </Text>
            {target.enabled && <StatusBadge status={getStatus(parameter, reading, target)} />}
          </Row>
        )}
      </View>
      <Segmented
        label={name}
        options={listCalculatorDirections(catalog, parameter).map((direction) => ({
          value: direction,
          label: format.t(`calculator.direction.${direction}`),
        }))}
        value={value.parameter === parameter ? value.direction : undefined}
        onChange={(direction) => onChange({ parameter, direction })}
      />
    </Row>
  );
}

/** The calculation's heading. It opens a sheet of every parameter and direction. */
export function AdjustmentPicker({ onChange, ...props }: AdjustmentPickerProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [isOpen, setIsOpen] = useState(false);
  const label = formatAdjustment(props.value, format);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectAdjustment(adjustment: Adjustment): void {
    setIsOpen(false);
    onChange(adjustment);
  }

  return (
    <>
      <Touchable
        aria-label={t('calculator.changeAdjustment', { label })}
        onPress={openSheet}
        style={styles.heading}
      >
        <Text variant="title" color="primary">
          {label}
        </Text>
        <Icon source={ChevronDown} color="primary" />
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('calculator.chooseAdjustment')}
          closeLabel={t('common.close')}
          onClose={() => setIsOpen(false)}
        >
          <Section>
            {MEASURED_PARAMETERS.filter(
              (parameter) => listCalculatorDirections(props.catalog, parameter).length > 0,
            ).map((parameter) => (
              <AdjustmentRow
                key={parameter}
                {...props}
                parameter={parameter}
                onChange={selectAdjustment}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  name: { maxWidth: '100%' },
});
