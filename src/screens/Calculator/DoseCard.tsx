import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useVoiceOverAnnouncement } from '../../../components/useVoiceOverAnnouncement';
import { DoseFigure } from '../../components/dose/DoseAmount';
import { ProductFields } from '../../components/dose/ProductFields';
import { useFormat } from '../../hooks/useFormat';
import { formatDoseAmount } from '../../services/i18n/productText';
import { listProductsFor } from '../../services/logbook/products/productSelection';
import { DoseInstructions } from './DoseInstructions';
import { DoseNotices } from './DoseNotices';
import type { DoseModeProps } from './doseState';
import { NoDoseResult } from './NoDoseResult';
import { RememberProductButton } from './RememberProductButton';
import { ReplacementResult } from './ReplacementResult';
import { UnitButton } from './UnitButton';

/** Fits "100 fl oz". With large text the unit button wraps instead of splitting the amount. */
const MIN_FIGURE_WIDTH = 200;

function DoseResultView({ water, dose, onChange }: DoseModeProps): ReactNode {
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { result, parameter } = dose;
  useVoiceOverAnnouncement(
    result.kind === 'dose' ? formatDoseAmount(result.part, format) : undefined,
  );
  if (result.kind === 'replacement')
    return <ReplacementResult result={result} parameter={parameter} pool={water.pool} />;
  if (result.kind !== 'dose')
    return <NoDoseResult result={result} dose={dose} water={water} onChange={onChange} />;
  const { product, part, partCount, whole } = result;
  return (
    <View>
      <Row wrap gap="xs" align="flex-start">
        <View style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}>
          <DoseFigure product={product} amount={part} pool={water.pool} />
        </View>
        <UnitButton
          form={product.form}
          unit={part.unit}
          onChange={(unit) => onChange((choices) => ({ ...choices, unit }))}
        />
      </Row>
      {partCount > 1 && (
        <Text color="textMuted">
          {format.t('calculator.firstPart', { partCount, whole: formatDoseAmount(whole, format) })}
        </Text>
      )}
    </View>
  );
}

/** The result above its product fields, which stay mounted for every `result.kind`. */
export function DoseCard(props: DoseModeProps): ReactNode {
  const format = useFormat();
  const { catalog, water, dose, onChange } = props;
  const { parameter, direction, result, catalogProduct } = dose;
  // When only the product has to wait, the user can still choose another.
  const isParameterBlocked =
    result.kind === 'awaitingRetest' &&
    water.assessment.states[parameter].pendingRetest !== undefined;
  return (
    <Card>
      <DoseNotices catalog={catalog} water={water} dose={dose} />
      <Stack gap="md" aria-live="polite" testID="calculator-answer">
        <DoseResultView {...props} />
      </Stack>
      {catalogProduct && !isParameterBlocked && (
        <ProductFields
          label={format.t('products.chemical')}
          products={listProductsFor(catalog, { parameter, direction })}
          product={catalogProduct}
          onChangeProduct={({ id }) =>
            onChange((choices) => ({ ...choices, productId: id, strengthText: undefined }))
          }
          strengthText={dose.strengthText}
          // A spa's default product follows CYA, so a typed strength also fixes its product.
          onChangeStrength={(strengthText) =>
            onChange((choices) => ({ ...choices, productId: catalogProduct.id, strengthText }))
          }
        />
      )}
      <RememberProductButton catalog={catalog} dose={dose} readings={water.readings} />
      {result.kind === 'dose' && <DoseInstructions result={result} pool={water.pool} />}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
