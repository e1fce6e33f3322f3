import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/OptionSheet';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_TARGET, SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { Touchable } from '../../../components/Touchable';
import { listUnitOptions } from '../../components/dose/amountForm';
import { useFormat } from '../../hooks/useFormat';
import type { Product } from '../../services/chemistry/products/product';
import type { AmountUnit } from '../../services/chemistry/units';

interface UnitButtonProps {
  form: Product['form'];
  unit: AmountUnit;
  onChange: (unit: AmountUnit) => void;
}

export function UnitButton({ form, unit, onChange }: UnitButtonProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Icon source={ArrowLeftRight} color="primary" size={20} />
        <Text variant="captionBold" color="primary">
          {t('additions.unit')}
        </Text>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('additions.unit')}
          closeLabel={t('common.close')}
          options={listUnitOptions(form, format)}
          value={unit}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    marginRight: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
