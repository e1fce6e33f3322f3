import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { SPACING, TOUCH_TARGET } from '../../../components/theme/tokens';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import type { DoseOutcome } from '../../services/chemistry/dosing/doseOutcome';
import type { ReadingChange } from '../../services/chemistry/dosing/waterChanges';
import {
  DERIVED_PARAMETERS,
  type DerivedParameter,
  type MeasuredParameter,
  type Parameter,
  PARAMETER_DEFINITIONS,
} from '../../services/chemistry/parameters';
import { isAdvisedParameter } from '../../services/chemistry/targets/presets';
import type { Target } from '../../services/chemistry/targets/resolveTargets';
import { getStatus } from '../../services/chemistry/targets/targetRange';
import { roundToDecimals } from '../../services/chemistry/units';
import { formatAssumptions } from '../../services/i18n/assumptionText';
import type { Formatter } from '../../services/i18n/formatter';
import { formatNoIndexReason } from '../../services/i18n/waterText';
import type { WaterInputs } from './useWaterInputs';

function ValueWithUnit({ parameter, text }: { parameter: Parameter; text: string }): ReactNode {
  const unit = useFormat().formatParameterUnit(parameter);
  return (
    <Row gap="xs">
      <Text variant="title">{text}</Text>
      {unit !== '' && (
        <Text variant="caption" color="textMuted">
          {unit}
        </Text>
      )}
    </Row>
  );
}

interface ChangeRowProps {
  parameter: Parameter;
  before: number;
  after: number;
  target: Target;
}

function ChangeRow({ parameter, before, after, target }: ChangeRowProps): ReactNode {
  const format = useFormat();
  const name = format.t(`parameters.name.${parameter}`);
  const beforeText = format.formatEstimate(parameter, before);
  const afterText = format.formatEstimate(parameter, after);
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <View style={styles.name}>
        <Text variant="label">{name}</Text>
        {target.enabled && (
          <StatusBadge
            status={getStatus(
              parameter,
              roundToDecimals(after, PARAMETER_DEFINITIONS[parameter].decimals),
              target,
            )}
          />
        )}
      </View>
      <Row
        accessible
        wrap
        gap="xs"
        role="img"
        style={styles.values}
        aria-label={format.t('doses.change.measured', {
          name,
          before: beforeText,
          after: format.appendUnit(parameter, afterText),
        })}
      >
        <Text variant="title" color="textMuted">
          {beforeText}
        </Text>
        <Icon source={ArrowRight} color="textMuted" size={16} />
        <ValueWithUnit parameter={parameter} text={afterText} />
      </Row>
    </Row>
  );
}

function DifferenceRow({
  parameter,
  difference,
}: {
  parameter: MeasuredParameter;
  difference: number;
}): ReactNode {
  const format = useFormat();
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="label">{format.t(`parameters.name.${parameter}`)}</Text>
      <ValueWithUnit
        parameter={parameter}
        text={(difference > 0 ? '+' : '') + format.formatEstimate(parameter, difference)}
      />
    </Row>
  );
}

/** False for a change that rounds away in the user's unit, such as 5 ppm of salt in g/L. */
function isDisplayable(change: ReadingChange, format: Formatter): boolean {
  const [before, after] =
    change.kind === 'measured' ? [change.before, change.after] : [0, change.difference];
  return (
    format.formatEstimate(change.parameter, before) !==
    format.formatEstimate(change.parameter, after)
  );
}

interface ChangesSectionProps {
  outcome: Pick<DoseOutcome, 'changes' | 'assumptions'>;
  water: WaterInputs;
}

/** Every reading and index that a dose or a water replacement changes, and what was assumed. */
export function ChangesSection({
  outcome: { changes, assumptions },
  water: { pool, targets },
}: ChangesSectionProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const readingChanges = changes.readings.filter(
    (change) =>
      isAdvisedParameter(change.parameter, pool.sanitizer) && isDisplayable(change, format),
  );

  function renderIndex(parameter: DerivedParameter): ReactNode {
    const { before, after } = changes[parameter];
    const title = t(`parameters.name.${parameter}`);
    if (after.kind !== 'value')
      return (
        <ListRow key={parameter} title={title} description={formatNoIndexReason(after, format)} />
      );
    if (before.kind !== 'value')
      return (
        <ListRow
          key={parameter}
          title={title}
          value={format.formatEstimate(parameter, after.value)}
        />
      );
    return (
      <ChangeRow
        key={parameter}
        parameter={parameter}
        before={before.value}
        after={after.value}
        target={targets[parameter]}
      />
    );
  }

  return (
    <Section
      title={t('calculator.beforeAndAfter')}
      initialRowCount={2}
      footnote={formatAssumptions(assumptions, format)}
    >
      {readingChanges.map((change) =>
        change.kind === 'measured' ? (
          <ChangeRow key={change.parameter} {...change} target={targets[change.parameter]} />
        ) : (
          <DifferenceRow key={change.parameter} {...change} />
        ),
      )}
      {DERIVED_PARAMETERS.map(renderIndex)}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { maxWidth: '100%' },
  values: { marginLeft: 'auto' },
});
