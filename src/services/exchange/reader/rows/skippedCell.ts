import type { ReadingFailure } from '../cells/parseReading';
import type { Column } from '../columns/column';
import type { Row } from '../table/row';

export type SkipReason =
  | ReadingFailure
  | 'repeatedParameter'
  | 'unknownParameter'
  | 'notYesOrNo'
  | 'incompleteAddition'
  | 'incompleteMaintenance'
  | 'missingDate'
  | 'missingMonth'
  | 'unreadableDate'
  | 'futureDate'
  | 'unreadableTime'
  | 'noteOnly'
  | 'noteTooLong'
  | 'extraCells'
  | 'otherTable';

export interface SkippedCell {
  rowNumber: number;
  reason: SkipReason;
  /** '' where the reason concerns the whole row. */
  columnTitle: string;
  text: string;
}

export type ReportSkip = (row: Row, reason: SkipReason, text?: string, column?: Column) => void;
