import { useCallback, useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { usePoolLog } from '../../hooks/usePools';
import { useWaterAssessment } from '../../hooks/useWaterAssessment';
import {
  MEASURED_PARAMETERS,
  type MeasuredParameter,
  type Readings,
} from '../../services/chemistry/parameters';
import {
  type CalculatorWater,
  listWaterInputs,
  resolveCalculatorWater,
} from '../../services/logbook/calculator/calculatorWater';
import type { Pool } from '../../services/logbook/records/pool';
import type { WaterAssessment } from '../../services/logbook/water/assessWater';
import { parseReadingText } from './readingInput';

type ReadingTexts = Partial<Record<MeasuredParameter, string>>;

export interface WaterInputs extends CalculatorWater {
  pool: Pool;
  assessment: WaterAssessment;
  /** Only the edited fields. The others follow the log. */
  typedTexts: ReadingTexts;
  /** True while a field of `listWaterInputs` holds text that is not a possible reading. */
  hasInvalidInput: boolean;
  changeText: (parameter: MeasuredParameter, text: string) => void;
}

/** The readings that every mode of the calculator shares. Nothing typed here is stored. */
export function useWaterInputs(pool: Pool): WaterInputs {
  const { units } = useFormat();
  const assessment = useWaterAssessment(pool);
  const [typedTexts, setTypedTexts] = useState<ReadingTexts>({});
  const changeText = useCallback<WaterInputs['changeText']>(
    (parameter, text) => setTypedTexts((texts) => ({ ...texts, [parameter]: text })),
    [],
  );

  // A test or a water change logged from this screen makes the typed values out of date.
  const { tests, maintenanceEvents } = usePoolLog(pool.id);
  const latestEntryIds = `${tests.at(-1)?.id} ${maintenanceEvents.at(-1)?.id}`;
  const [knownEntryIds, setKnownEntryIds] = useState(latestEntryIds);
  if (latestEntryIds !== knownEntryIds) {
    setKnownEntryIds(latestEntryIds);
    setTypedTexts({});
  }

  const typedReadings: Readings = {};
  for (const parameter of MEASURED_PARAMETERS) {
    const text = typedTexts[parameter];
    if (text !== undefined) typedReadings[parameter] = parseReadingText(parameter, text, units);
  }

  return {
    ...resolveCalculatorWater(pool, assessment, typedReadings),
    pool,
    assessment,
    typedTexts,
    hasInvalidInput: listWaterInputs(pool).some(
      (parameter) => typedTexts[parameter]?.trim() && typedReadings[parameter] === undefined,
    ),
    changeText,
  };
}
