import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { FieldRow } from '../../../components/FieldRow';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { FormNumberField } from '../../components/form/FormNumberField';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { usePools } from '../../hooks/usePools';
import { MAX_VOLUME_LITRES } from '../../services/chemistry/poolTraits';
import {
  DEPTH_DIMENSIONS,
  type Dimension,
  type Shape,
  SHAPES,
  SURFACE_DIMENSIONS,
} from '../../services/chemistry/volume';
import type { StackScreenProps } from '../navigation/routes';
import {
  calculateTypedVolume,
  createDimensionsSchema,
  DIMENSION_RULE,
  EMPTY_DIMENSIONS,
} from './dimensionsForm';
import { ShapeDiagram } from './ShapeDiagram';

interface VolumeResultProps {
  litres: number | null;
  onUse: (litres: number) => void;
}

function VolumeResult({ litres, onUse }: VolumeResultProps): ReactNode {
  const { t, formatVolume } = useFormat();
  if (litres === null) {
    return (
      <Text color="textMuted" align="center">
        {t('volume.incomplete')}
      </Text>
    );
  }
  if (litres === 0 || litres > MAX_VOLUME_LITRES) {
    return (
      <FieldError>{t('volume.outOfRange', { max: formatVolume(MAX_VOLUME_LITRES) })}</FieldError>
    );
  }
  return (
    <>
      <Text variant="headline" align="center" aria-live="polite">
        {formatVolume(litres)}
      </Text>
      <Button variant="action" label={t('volume.use')} onPress={() => onUse(litres)} />
    </>
  );
}

export function VolumeCalculatorScreen({
  navigation,
  route,
}: StackScreenProps<'VolumeCalculator'>): ReactNode {
  const { poolId } = route.params;
  const format = useFormat();
  const { t, units } = format;
  const pool = usePools().find(({ id }) => id === poolId);
  const [shape, setShape] = useState<Shape>('rectangle');
  const { control } = useForm({
    defaultValues: EMPTY_DIMENSIONS,
    mode: 'onChange',
    resolver: zodResolver(createDimensionsSchema(format)),
  });
  const texts = useWatch({ control });

  function renderField(dimension: Dimension): ReactNode {
    return (
      <FormNumberField
        key={dimension}
        control={control}
        name={dimension}
        label={t(`volume.dimension.${dimension}`)}
        unit={format.formatUnit(units.length)}
        rule={DIMENSION_RULE}
      />
    );
  }

  const footer = (
    <VolumeResult
      litres={calculateTypedVolume(shape, texts, units.length)}
      onUse={(litres) => navigation.popTo('PoolEditor', { poolId, calculatedVolume: { litres } })}
    />
  );
  return (
    <StackScreen
      avoidsKeyboard
      title={t('more.link.VolumeCalculator')}
      pool={pool}
      onClose={navigation.goBack}
      footer={footer}
    >
      <Segmented
        label={t('volume.shapeLabel')}
        options={SHAPES.map((value) => ({ value, label: t(`volume.shape.${value}`) }))}
        value={shape}
        onChange={setShape}
      />
      <ShapeDiagram shape={shape} />
      <FieldRow>{SURFACE_DIMENSIONS[shape].map(renderField)}</FieldRow>
      <FieldRow>{DEPTH_DIMENSIONS.map(renderField)}</FieldRow>
      <Text variant="caption" color="textMuted">
        {t('volume.depthHint')}
      </Text>
    </StackScreen>
  );
}
