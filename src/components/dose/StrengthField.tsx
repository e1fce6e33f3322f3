import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { NumberField } from '../../../components/NumberField';
import { useFormat } from '../../hooks/useFormat';
import { checkLabelStrength } from '../../services/chemistry/plausibility/checkStrength';
import type { Product } from '../../services/chemistry/products/product';
import { formatStrength } from '../../services/i18n/productText';
import {
  createStrengthSchema,
  formatStrengthInput,
  type StrengthBasis,
} from '../../services/i18n/strengthInput';

interface StrengthInputProps {
  basis: StrengthBasis;
  text: string;
  onChangeText: (text: string) => void;
}

/** Validates on every keystroke. */
export function StrengthField({
  basis,
  text,
  onChangeText,
  hint,
}: StrengthInputProps & { hint?: string }): ReactNode {
  const format = useFormat();
  const { error } = createStrengthSchema(basis, format).safeParse(text);
  return (
    <NumberField
      label={format.t('products.strength')}
      unit={basis.scale === 'gPerL' ? format.formatUnit('gPerL') : '%'}
      value={text}
      onChangeText={onChangeText}
      hint={hint}
      error={error?.issues[0]?.message}
    />
  );
}

/** Warns of an edited strength that is unlikely for the product, and offers the likely one. */
export function StrengthWarning({
  builtInId,
  basis,
  text,
  onChangeText,
}: StrengthInputProps & Pick<Product, 'builtInId'>): ReactNode {
  const format = useFormat();
  const { scale } = basis;
  const strengthPct = createStrengthSchema(basis, format).safeParse(text).data;
  if (strengthPct === undefined || strengthPct === basis.strengthPct) return null;
  const issue = checkLabelStrength(builtInId, strengthPct, scale);
  if (!issue) return null;
  return (
    <Notice tone="warning" message={format.t(`products.strengthWarning.${issue.cause}`)}>
      <Button
        label={format.t('common.useValue', {
          value: formatStrength(issue.likelyPct, scale, format),
        })}
        onPress={() =>
          onChangeText(formatStrengthInput({ strengthPct: issue.likelyPct, scale }, format))
        }
      />
    </Notice>
  );
}
