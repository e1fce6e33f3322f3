import type { Parameter } from '../chemistry/parameters';
import type { Status, TargetRange } from '../chemistry/targets/targetRange';
import type { Formatter } from '../i18n/formatter';
import type { TimeSpan } from '../logbook/series/periods';
import type { Series } from '../logbook/series/series';
import type { ExpectedValue } from '../logbook/water/parameterStates';
import type { SwimWarning } from '../logbook/water/swimWarnings';
import type { WaterInput } from '../logbook/water/waterHistory';

export type ReportKind = 'visit' | 'period';

export interface ReportInput extends WaterInput {
  kind: ReportKind;
  span: TimeSpan;
  /** In the customer's language and units. */
  format: Formatter;
}

export interface ReportSection<Item> {
  title: string;
  caption?: string;
  /** A section with no items is not shown. */
  items: Item[];
}

export interface ReportLine {
  title: string;
  value?: string;
  description?: string;
}

export interface ReportReading {
  parameter: Parameter;
  name: string;
  /** In storage units, like `expected.value` and `target`. */
  value: number;
  /** The estimate after the treatments since the reading. */
  expected: (ExpectedValue & { valueText: string }) | undefined;
  target: TargetRange;
  status: Status;
  valueText: string;
  /** Its date if it is from an earlier day, or else that day's first value if it was retested. */
  history: string | undefined;
}

export interface ReportNote {
  title: string;
  text: string;
}

export interface ReportWarning extends ReportNote {
  level: SwimWarning['level'];
}

/**
 * Everything that the preview, the PDF and the plain text show. It goes to a customer, so it has
 * neither the pool's own notes nor any cost.
 */
export interface Report {
  format: Formatter;
  poolName: string;
  poolDescription: string;
  dateText: string;
  warning: ReportWarning | undefined;
  readings: ReportSection<ReportReading>;
  additions: ReportSection<ReportLine>;
  maintenance: ReportSection<ReportLine>;
  trends: ReportSection<Series>;
  notes: ReportSection<ReportNote>;
  footer: string;
}
