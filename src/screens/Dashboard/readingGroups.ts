import { MEASURED_PARAMETERS, type MeasuredParameter } from '../../services/chemistry/parameters';
import type { WaterAssessment } from '../../services/logbook/water/assessWater';

/** The most rows that a tall phone shows without scrolling. Later rows update after a delay. */
const UPPER_ROW_COUNT = 4;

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
