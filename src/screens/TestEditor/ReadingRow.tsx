import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  type LayoutRectangle,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/ThemeProvider';
import { BORDER_WIDTH, SPACING } from '../../../components/theme/tokens';
import { RangeBar } from '../../components/RangeBar/RangeBar';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { getStatus, type TargetRange } from '../../services/chemistry/targets/targetRange';
import type { ReadingInput } from '../../services/logbook/records/testDraft';
import type { TestEntrySettings } from '../../services/logbook/records/testEntrySettings';
import { getComparableValue } from '../../services/logbook/water/timeline';
import type { ReadingEditor } from './readingEditor';
import type { ReadingFeedback } from './readingFeedback';
import { ReadingField } from './ReadingField';
import { createConfirmedInput, formatInputInterpretation, getSampleSize } from './readingInput';
import { ReadingProblem } from './ReadingProblem';

/** With large system text, the field wraps under the labels instead of splitting their words. */
const MIN_LABEL_WIDTH = 112;

interface ReadingRowProps extends ReadingFeedback {
  editor: ReadingEditor;
  parameter: MeasuredParameter;
  caption: string;
  range: TargetRange;
  settings: TestEntrySettings;
  isActive: boolean;
  /** The text that the feedback describes. The feedback is hidden while the text differs. */
  debouncedText: string;
  onActiveLayout: (layout: LayoutRectangle) => void;
}

interface RowContentProps extends ReadingRowProps {
  input: ReadingInput;
  submitError: string | undefined;
}

const RowContent = memo(function RowContent(props: RowContentProps): ReactNode {
  const { editor, parameter, range, settings, isActive, input, submitError } = props;
  const format = useFormat();
  const { background, border } = useTheme();
  const { fontScale } = useWindowDimensions();

  const feedback: ReadingFeedback = input.text === props.debouncedText ? props : {};
  const error = feedback.error ?? submitError;
  const problem = error ?? feedback.warning;
  const { value } = feedback;
  const offScale = input.offScale ?? undefined;
  const name = format.t(`parameters.name.${parameter}`);
  const isBlank = input.text === '';
  const sampleSizeMl = isBlank ? getSampleSize(parameter, settings) : input.sampleSizeMl;
  const unit = sampleSizeMl
    ? format.t('testEditor.drops.unit')
    : format.formatParameterUnit(parameter);
  const interpretation =
    isActive || !isBlank
      ? formatInputInterpretation(parameter, { ...input, sampleSizeMl }, format)
      : undefined;

  function activateRow(): void {
    if (!isActive) editor.activateRow(parameter);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => isActive && props.onActiveLayout(nativeEvent.layout)}
      style={[
        styles.row,
        isActive && styles.activeRow,
        background.surface,
        isActive ? border.primary : border.surface,
      ]}
    >
      <Row wrap justify="flex-end">
        {/* Enlarges the field's touch target. Screen readers use the field itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={activateRow}
          style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          <View style={styles.nameLine}>
            <Text variant="label">{name}</Text>
            {value !== undefined && (
              <StatusBadge
                status={getStatus(parameter, getComparableValue({ value, offScale }), range)}
              />
            )}
          </View>
          <Text variant="caption" color="textMuted">
            {props.caption}
          </Text>
        </Pressable>
        <ReadingField
          label={name}
          unit={unit}
          accessibilityHint={problem ?? interpretation}
          value={input.text}
          isActive={isActive}
          isInvalid={error !== undefined}
          onActivate={activateRow}
          onChangeText={(text) => editor.editText(() => text, parameter)}
          onSubmitEditing={() => editor.moveActiveRow(1)}
        />
      </Row>
      {interpretation !== undefined && (
        <Text variant="captionBold" color="primary" align="right">
          {interpretation}
        </Text>
      )}
      {isActive && parameter === 'ch' && settings.method === 'strip' && (
        <Text variant="caption">{format.t('testEditor.stripHardness')}</Text>
      )}
      {problem !== undefined && (
        <ReadingProblem
          parameter={parameter}
          message={problem}
          isError={error !== undefined}
          likelyValue={feedback.likelyValue}
          onAccept={(likelyValue) =>
            editor.updateInput(parameter, createConfirmedInput(parameter, likelyValue, format))
          }
        />
      )}
      {isActive && problem === undefined && (
        <RangeBar parameter={parameter} range={range} value={value} offScale={offScale} />
      )}
    </View>
  );
});

/** Submitting renders every controller, so the content is a memoized component of its own. */
export const ReadingRow = memo(function ReadingRow(props: ReadingRowProps): ReactNode {
  const { field, fieldState } = useController({
    control: props.editor.control,
    name: `readings.${props.parameter}`,
  });
  return <RowContent {...props} input={field.value} submitError={fieldState.error?.message} />;
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    paddingVertical: SPACING.xs - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    gap: 2,
  },
  activeRow: { paddingTop: SPACING.xs },
  labels: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center' },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
