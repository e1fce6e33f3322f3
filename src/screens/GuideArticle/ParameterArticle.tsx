import type { ReactNode } from 'react';

import { ArticleParagraph } from '../../../components/ArticleParagraph';
import { Button } from '../../../components/Button';
import { DeferredMount } from '../../../components/Deferred';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RangeBar } from '../../components/RangeBar/RangeBar';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useProductCatalog } from '../../hooks/useProductCatalog';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import { CALCULATOR_DIRECTIONS } from '../../services/chemistry/dosing/adjustments';
import {
  isDerivedParameter,
  type MeasuredParameter,
  type Parameter,
} from '../../services/chemistry/parameters';
import type { Adjustment } from '../../services/chemistry/products/product';
import { isAdvisedParameter } from '../../services/chemistry/targets/presets';
import { formatBoundWithUnit } from '../../services/i18n/waterText';
import type { Pool } from '../../services/logbook/records/pool';
import { MAX_BATHING_CELSIUS } from '../../services/logbook/water/swimWarnings';
import { ProductSection } from './ProductSection';

const SECTIONS = ['meaning', 'low', 'high', 'testing'] as const;

interface ParameterArticleProps {
  pool: Pool;
  parameter: Parameter;
  onCalculate: (parameter: MeasuredParameter) => void;
  onBack: () => void;
}

function listAdjustments(parameter: Parameter): Adjustment[] {
  if (isDerivedParameter(parameter)) return [];
  return (CALCULATOR_DIRECTIONS[parameter] ?? []).map((direction) => ({ parameter, direction }));
}

export function ParameterArticle({
  pool,
  parameter,
  onCalculate,
  onBack,
}: ParameterArticleProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const catalog = useProductCatalog(pool);
  const { target, measured } = useWaterAssessment(pool).states[parameter];
  // The other sanitizer's articles can be read, but give this pool no target or dose.
  const isAdvised = isAdvisedParameter(parameter, pool.sanitizer);
  const adjustments = isAdvised ? listAdjustments(parameter) : [];
  const [firstAdjustment] = adjustments;
  const maxTemperature = formatBoundWithUnit('temperature', MAX_BATHING_CELSIUS, format);

  const footer = firstAdjustment && (
    <Button
      variant="action"
      label={t('guide.calculate')}
      onPress={() => onCalculate(firstAdjustment.parameter)}
    />
  );
  return (
    <StackScreen
      title={t(`parameters.name.${parameter}`)}
      pool={pool}
      layout="flush"
      footer={footer}
      onBack={onBack}
    >
      <Section>
        {isAdvised && (
          <Stack gap="sm" padding="lg">
            <Text variant="label">
              {t('guide.target', {
                range: format.formatRange(parameter, target),
                ideal: format.formatBound(parameter, target.ideal),
              })}
            </Text>
            <RangeBar
              parameter={parameter}
              range={target}
              value={measured?.value}
              offScale={measured?.offScale}
            />
          </Stack>
        )}
        {SECTIONS.map((section) => (
          <ArticleParagraph
            key={section}
            title={t(`guide.heading.${section}`)}
            body={t(`guide.article.${parameter}.${section}`, { maxTemperature })}
          />
        ))}
      </Section>
      <DeferredMount>
        {adjustments.map((adjustment) => (
          <ProductSection key={adjustment.direction} catalog={catalog} adjustment={adjustment} />
        ))}
      </DeferredMount>
    </StackScreen>
  );
}
