import type { LibraryView, LocalDate, Period, Rejection } from '../domain';
import type { RegisterField } from './reading/fields';

export interface RowReference {
  /** Empty unless several sheets are imported. */
  sheetName: string;
  rowNumber: number;
}

/** Why the `text` of one cell cannot be read. */
export type CellProblemCode =
  | 'notAmount'
  | 'notDate'
  | 'notMobile'
  | 'roundedMobile'
  | 'lostLetters'
  | 'notDuration'
  | 'notPeriod'
  | 'notPauses'
  | 'notMonth'
  | 'notStatus'
  | 'notMode'
  | 'notLocker'
  | 'severalLabels'
  | 'missingYear'
  | 'guessedYear'
  | 'distantDate'
  | 'sharedAmount'
  | 'undecidedShift';

type ProblemCause =
  | { code: CellProblemCode; field: RegisterField; text: string }
  | { code: 'invalidText'; field: RegisterField; encodedIssue: string }
  | { code: 'endsBeforeStart'; period: Period }
  | { code: 'balanceMismatch'; totalPaise: number; paidPaise: number; balancePaise: number }
  | { code: 'duplicateMobile'; otherRow: RowReference; name: string }
  | { code: 'mixedDateOrder'; text: string; otherRow: RowReference; otherText: string }
  | { code: 'noShiftPrice'; planName: string }
  | {
      code: 'rejected';
      rejection: Rejection;
      /** Holds the records that `rejection` names, also those that the import adds. */
      getView: () => LibraryView;
      today: LocalDate;
      otherRow?: RowReference;
    }
  | {
      code:
        | 'missingName'
        | 'missingMobile'
        | 'missingFee'
        | 'missingDate'
        | 'implausiblePlan'
        | 'futureStart'
        | 'extraCells'
        | 'paidAboveFee'
        | 'earlierDueAboveTotal'
        | 'partialWithoutAmount'
        | 'futureLeaving'
        | 'noPlan'
        | 'noFreeSeat'
        | 'renewalWithoutStudent';
    };

/** `field` is `null` when no single cell is the cause. */
export type RowProblem = ProblemCause & { field: RegisterField | null };
