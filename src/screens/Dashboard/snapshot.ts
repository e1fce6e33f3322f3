import type { CareItem } from '../../services/logbook/careItem';
import type { Pool } from '../../services/logbook/records/pool';
import type { WaterAssessment } from '../../services/logbook/water/assessWater';

/** What the dashboard draws. It is passed as props, because a store hook cannot be deferred. */
export interface DashboardSnapshot {
  pool: Pool;
  assessment: WaterAssessment;
  careItems: CareItem[];
  now: number;
}
