import { Fragment, memo, type ReactNode, useMemo } from 'react';
import type { LayoutRectangle } from 'react-native';
import { useStore } from 'zustand';

import { useDeferredItems } from '../../../components/Deferred';
import { Divider } from '../../../components/Divider';
import { useFormat } from '../../hooks/useFormat';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { TargetRange } from '../../services/chemistry/targets/targetRange';
import { formatTestReadingWithUnit } from '../../services/i18n/testReadingText';
import type { Pool } from '../../services/logbook/records/pool';
import { getTargetsAt } from '../../services/logbook/water/testSnapshots';
import { type DatedReadings, getReadingValues } from '../../services/logbook/water/timeline';
import type { ReadingEditor } from './readingEditor';
import { getReadingFeedback } from './readingFeedback';
import { ReadingRow } from './ReadingRow';
import { parseReadings } from './testForm';

/** The rows that a phone shows above the keypad. */
const INITIAL_ROW_COUNT = 6;

interface ReadingRowsProps {
  editor: ReadingEditor;
  pool: Pool;
  now: number;
  testTime: number;
  previousReadings: DatedReadings;
  onActiveLayout: (layout: LayoutRectangle) => void;
}

/** Memoized, so that a row's `range` keeps its identity and the row does not re-render. */
function useRowDescriptions(
  { pool, now, testTime, previousReadings }: ReadingRowsProps,
  parameters: readonly MeasuredParameter[],
  cya: number | undefined,
): { parameter: MeasuredParameter; range: TargetRange; caption: string }[] {
  const format = useFormat();
  return useMemo(() => {
    const targets = getTargetsAt(pool, cya, testTime);
    return parameters.map((parameter) => {
      const range = targets[parameter];
      const previous = previousReadings[parameter];
      const caption = previous
        ? format.t('testEditor.lastReading', {
            value: formatTestReadingWithUnit({ ...previous, parameter }, format),
            age: format.formatAge(previous, now),
          })
        : format.t('testEditor.target', { range: format.formatRange(parameter, range) });
      return { parameter, range, caption };
    });
  }, [cya, format, now, parameters, pool, previousReadings, testTime]);
}

/** Has no wrapping view, so that each row's layout is relative to the scroll view's content. */
export const ReadingRows = memo(function ReadingRows(props: ReadingRowsProps): ReactNode {
  const { editor, previousReadings, onActiveLayout } = props;
  const { parameters, activeParameter, settings, debouncedInputs } = useStore(editor.store);
  const format = useFormat();
  const testValues = parseReadings(debouncedInputs, format);
  const previousValues = getReadingValues(previousReadings);
  const context = { units: format.units, testValues, previousValues };
  const cya = testValues.cya ?? previousValues.cya;
  const rows = useRowDescriptions(props, parameters, cya);

  const mountedRows = useDeferredItems(rows, INITIAL_ROW_COUNT);

  return mountedRows.map(({ parameter, range, caption }) => (
    <Fragment key={parameter}>
      <ReadingRow
        {...getReadingFeedback(parameter, debouncedInputs[parameter], context, format)}
        editor={editor}
        parameter={parameter}
        settings={settings}
        range={range}
        caption={caption}
        isActive={parameter === activeParameter}
        debouncedText={debouncedInputs[parameter].text}
        onActiveLayout={onActiveLayout}
      />
      <Divider />
    </Fragment>
  ));
});
