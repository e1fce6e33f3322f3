import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred } from '../../../components/Deferred';
import { Stack } from '../../../components/Stack';
import { SPACING } from '../../../components/theme/tokens';
import { AdjustmentPicker } from './AdjustmentPicker';
import { ChangesSection } from './ChangesSection';
import { DoseCard } from './DoseCard';
import type { DoseModeProps } from './doseState';
import { TargetFields } from './TargetFields';

export function DoseMode(props: DoseModeProps): ReactNode {
  const { catalog, water, choices, dose, onChange } = props;
  return (
    <>
      <Stack gap="md" style={styles.inputs}>
        <AdjustmentPicker catalog={catalog} water={water} value={choices} onChange={onChange} />
        <TargetFields {...props} />
        <DoseCard {...props} />
      </Stack>
      <Deferred>
        {'changes' in dose.result && <ChangesSection outcome={dose.result} water={water} />}
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
