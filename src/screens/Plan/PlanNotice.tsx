import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { Formatter } from '../../services/i18n/formatter';
import { formatGuidance, formatParameterList } from '../../services/i18n/waterText';
import type { PlanNote } from '../../services/logbook/plan/planNotes';
import type { ParameterStates } from '../../services/logbook/water/parameterStates';

interface PlanNoticeProps {
  note: PlanNote;
  poolId: string;
  states: ParameterStates;
}

function formatNote({ note, states }: PlanNoticeProps, format: Formatter, now: number): string {
  const { t } = format;
  switch (note.kind) {
    case 'guidance':
      return formatGuidance(note.guidance, states, format, now);
    case 'stale':
      return t('plan.note.stale', { names: formatParameterList(note.parameters, format) });
    case 'saturation':
      return t(`plan.note.saturation.${note.status}`);
    case 'unconfirmedRate':
      return t('calculator.reason.unconfirmedLabelRate');
    case 'cleanup':
    case 'missingAlkalinity':
    case 'separateDays':
      return t(`plan.note.${note.kind}`);
    default:
      return t(`plan.note.${note.kind}`, { name: t(`parameters.inSentence.${note.parameter}`) });
  }
}

/** The button that opens the screen where the note can be resolved, if there is one. */
function NoteButton({ note, poolId }: PlanNoticeProps): ReactNode {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  if (note.kind === 'cleanup' || (note.kind === 'guidance' && note.guidance.kind === 'shock')) {
    return (
      <Button label={t('more.link.Cleanup')} onPress={() => navigate('Cleanup', { poolId })} />
    );
  }
  switch (note.kind) {
    case 'missingAlkalinity':
      return (
        <Button
          label={t('plan.testAlkalinity')}
          onPress={() => navigate('TestEditor', { poolId, parameters: ['ta'] })}
        />
      );
    case 'fillWaterTooHigh':
      return (
        <Button
          label={t('calculator.fillWater')}
          onPress={() => navigate('FillWater', { poolId })}
        />
      );
    case 'noProduct':
      return (
        <Button
          label={t('more.link.Chemicals')}
          onPress={() => navigate('Chemicals', { poolId })}
        />
      );
    case 'unconfirmedRate':
      return (
        <Button
          label={t('calculator.confirmRate')}
          onPress={() => navigate('ProductEditor', { poolId, chemicalId: note.chemicalId })}
        />
      );
    default:
      return null;
  }
}

export function PlanNotice(props: PlanNoticeProps): ReactNode {
  const format = useFormat();
  const now = useNow();
  const { note } = props;
  const title =
    note.kind === 'guidance' ? format.t(`parameters.name.${note.guidance.parameter}`) : undefined;
  return (
    <Notice title={title} message={formatNote(props, format, now)}>
      <NoteButton {...props} />
    </Notice>
  );
}
