import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../../components/Stack';
import { SPACING } from '../../../components/theme/tokens';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import { AdjustmentPicker } from './AdjustmentPicker';
import { ChangesSection } from './ChangesSection';
import { DoseCard } from './DoseCard';
import type { DoseChoices, DoseState } from './doseState';
import { TargetFields } from './TargetFields';
import type { WaterInputs } from './useWaterInputs';

interface DoseModeProps {
  catalog: ProductCatalog;
  water: WaterInputs;
  choices: DoseChoices;
  dose: DoseState;
  onChange: (choices: DoseChoices) => void;
}

export function DoseMode(props: DoseModeProps): ReactNode {
  const { catalog, water, choices, dose, onChange } = props;
  return (
    <>
      <Stack gap="md" style={styles.inputs}>
        <AdjustmentPicker catalog={catalog} water={water} value={choices} onChange={onChange} />
        <TargetFields water={water} choices={choices} dose={dose} onChange={onChange} />
        <DoseCard {...props} />
      </Stack>
      {'changes' in dose.result && <ChangesSection outcome={dose.result} water={water} />}
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
