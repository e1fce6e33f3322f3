import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { BORDER_WIDTH } from '../../../components/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import type { Step } from '../../services/logbook/plan/steps';
import type { Pool } from '../../services/logbook/records/pool';
import { AmountSheet } from './AmountSheet';
import { DoseDetails } from './DoseDetails';
import { AerationDetails, DecayDetails, ReplacementDetails } from './StepDetails';
import { formatPurpose } from './stepText';
import type { PlanActions } from './usePlanActions';

interface StepCardProps {
  step: Step;
  stepNumber: number;
  /** Only the current step shows its handling instructions. */
  isCurrent: boolean;
  /** The step's reading was at the end of the kit's scale. */
  isOffScale: boolean;
  /** A later step today replaces all of the water. */
  precedesDrain: boolean;
  pool: Pool;
  actions: PlanActions;
}

function renderDetails({ step, isCurrent, pool, actions }: StepCardProps): ReactNode {
  switch (step.kind) {
    case 'dose':
      return (
        <DoseDetails
          step={step}
          pool={pool}
          isCurrent={isCurrent}
          onSelectProduct={({ id }) => actions.chooseDose(step.parameter, { chemicalId: id })}
        />
      );
    case 'replacement':
      return <ReplacementDetails step={step} pool={pool} isCurrent={isCurrent} />;
    case 'aeration':
      return <AerationDetails step={step} pool={pool} />;
    case 'decay':
      return <DecayDetails pool={pool} />;
  }
}

export function StepCard(props: StepCardProps): ReactNode {
  const { step, stepNumber, isCurrent, isOffScale, precedesDrain, pool, actions } = props;
  const format = useFormat();
  const { t } = format;
  const { border } = useTheme();
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const title = t('plan.stepTitle', { stepNumber, purpose: formatPurpose(step, format) });
  const skipLabel = t(step.kind === 'decay' ? 'plan.decay.skip' : 'plan.skip');

  return (
    <Card style={[styles.card, isCurrent && [styles.current, border.primary]]}>
      <Text role="heading" variant="captionBold" color="textMuted">
        {title}
      </Text>
      {renderDetails(props)}
      {step.motive && <Notice message={t(`plan.motive.${step.motive}`)} />}
      {isOffScale && <Notice message={t('calculator.caution.offScaleReading')} />}
      {precedesDrain && <Notice message={t('plan.precedesDrain')} />}
      <View>
        <Divider />
        <ButtonRow>
          {step.kind === 'dose' && (
            <Button
              variant="text"
              isCompact
              label={t('plan.changeAmount')}
              accessibilityLabel={`${t('plan.changeAmount')}, ${title}`}
              isDisabled={actions.isBusy}
              onPress={() => setIsEditingAmount(true)}
            />
          )}
          <Button
            variant="text"
            isCompact
            label={skipLabel}
            accessibilityLabel={`${skipLabel}, ${title}`}
            isDisabled={actions.isBusy}
            onPress={() => actions.skipStep(step)}
          />
        </ButtonRow>
      </View>
      {isEditingAmount && step.kind === 'dose' && (
        <AmountSheet
          step={step}
          pool={pool}
          onChange={(amount) =>
            actions.chooseDose(step.parameter, { chemicalId: step.product.id, amount })
          }
          onClose={() => setIsEditingAmount(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  current: { borderWidth: BORDER_WIDTH },
});
