import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../services/chemistry/parameters';
import type { WaterAssessment } from '../../services/logbook/water/assessWater';

/** The rows that a phone shows under the verdict, the actions and the agenda. */
const UPPER_ROW_COUNT = 2;

interface ReadingGroups {
  upperRows: MeasuredParameter[];
  lowerRows: MeasuredParameter[];
  /** These share one row. */
  unmeasured: MeasuredParameter[];
}

/** Splits the enabled parameters. With no reading at all, each gets a row that shows its target. */
export function groupReadings({ states }: WaterAssessment): ReadingGroups {
  const enabled = MEASURED_PARAMETERS.filter((parameter) => states[parameter].target.enabled);
  const measured = enabled.filter((parameter) => states[parameter].measured);
  const rows = measured.length > 0 ? measured : enabled;
  return {
    upperRows: rows.slice(0, UPPER_ROW_COUNT),
    lowerRows: rows.slice(UPPER_ROW_COUNT),
    unmeasured: enabled.filter((parameter) => !rows.includes(parameter)),
  };
}
