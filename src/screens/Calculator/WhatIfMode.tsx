import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DeferredMount } from '../../../components/Deferred';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { AdditionFields } from '../../components/dose/AdditionFields';
import { DoseSafety } from '../../components/dose/DoseSafety';
import { useFormat } from '../../hooks/useFormat';
import type { ProductCatalog } from '../../services/logbook/products/productCatalog';
import { ChangesSection } from './ChangesSection';
import { MixingNotice } from './MixingNotice';
import type { WaterInputs } from './useWaterInputs';
import type { WhatIf } from './useWhatIf';

interface WhatIfModeProps {
  catalog: ProductCatalog;
  water: WaterInputs;
  whatIf: WhatIf;
}

export function WhatIfMode({
  catalog,
  water,
  whatIf: { form, product, result },
}: WhatIfModeProps): ReactNode {
  const { t } = useFormat();
  const simulation = result?.simulation;
  return (
    <>
      <Stack gap="md" padding="lg" style={simulation && styles.aboveSection}>
        <FormProvider {...form}>
          <AdditionFields catalog={catalog} product={product} />
        </FormProvider>
        {!simulation && <Text color="textMuted">{t('calculator.whatIf.prompt')}</Text>}
        {simulation && product && <MixingNotice catalog={catalog} product={product} />}
        {(simulation?.isPhUnsafe || simulation?.isOverCap) && (
          <Notice
            tone="warning"
            message={t(
              simulation.isPhUnsafe ? 'calculator.whatIf.phUnsafe' : 'calculator.whatIf.overCap',
            )}
          />
        )}
      </Stack>
      {simulation && product && (
        <>
          <ChangesSection outcome={simulation} water={water} />
          <DeferredMount>
            <Stack padding="lg" style={styles.aboveSection}>
              <DoseSafety product={product} poolKind={water.pool.kind} />
            </Stack>
          </DeferredMount>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ aboveSection: { paddingBottom: 0 } });
