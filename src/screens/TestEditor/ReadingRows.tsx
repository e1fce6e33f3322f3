import { Fragment, type ReactNode, useMemo } from 'react';
import type { LayoutRectangle } from 'react-native';

import { Divider } from '../../../components/Divider';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { resolveTargets } from '../../services/chemistry/targets/resolveTargets';
import type { TargetRange } from '../../services/chemistry/targets/targetRange';
import type { Pool } from '../../services/logbook/records/pool';
import type { TestEntrySettings } from '../../services/logbook/records/testEntrySettings';
import { type DatedReadings, getReadingValues } from '../../services/logbook/water/timeline';
import { getReadingFeedback } from './readingFeedback';
import { ReadingRow } from './ReadingRow';
import { parseReadings, type TestForm } from './testForm';
import type { ReadingEditor } from './useReadingEditor';

interface ReadingRowsProps {
  control: TestForm['control'];
  editor: ReadingEditor;
  pool: Pool;
  parameters: readonly MeasuredParameter[];
  previousReadings: DatedReadings;
  settings: TestEntrySettings;
  onActiveLayout: (layout: LayoutRectangle) => void;
}

/** Memoized, so that a row's `range` keeps its identity and the row does not re-render. */
function useRowDescriptions(
  {
    pool,
    parameters,
    previousReadings,
  }: Pick<ReadingRowsProps, 'pool' | 'parameters' | 'previousReadings'>,
  cya: number | undefined,
): { parameter: MeasuredParameter; range: TargetRange; caption: string }[] {
  const format = useFormat();
  const now = useNow();
  return useMemo(() => {
    const targets = resolveTargets(pool, cya);
    return parameters.map((parameter) => {
      const range = targets[parameter];
      const previous = previousReadings[parameter];
      const caption = previous
        ? format.t('testEditor.lastReading', {
            value: format.formatReadingWithUnit(parameter, previous.value),
            age: format.formatAge(previous, now),
          })
        : format.t('testEditor.target', { range: format.formatRange(parameter, range) });
      return { parameter, range, caption };
    });
  }, [cya, format, now, parameters, pool, previousReadings]);
}

/** Has no wrapping view, so that each row's layout is relative to the scroll view's content. */
export function ReadingRows({
  editor: { activeParameter, settledInputs, commands },
  pool,
  parameters,
  previousReadings,
  ...rowProps
}: ReadingRowsProps): ReactNode {
  const format = useFormat();
  const testValues = parseReadings(settledInputs, format);
  const previousValues = getReadingValues(previousReadings);
  const context = { units: format.units, testValues, previousValues };
  const cya = testValues.cya ?? previousValues.cya;
  const rows = useRowDescriptions({ pool, parameters, previousReadings }, cya);

  return rows.map(({ parameter, range, caption }, index) => (
    <Fragment key={parameter}>
      <ReadingRow
        {...rowProps}
        {...getReadingFeedback(parameter, settledInputs[parameter], context, format)}
        commands={commands}
        parameter={parameter}
        nextParameter={parameters[index + 1] ?? null}
        range={range}
        caption={caption}
        isActive={parameter === activeParameter}
        settledText={settledInputs[parameter].text}
      />
      <Divider />
    </Fragment>
  ));
}
