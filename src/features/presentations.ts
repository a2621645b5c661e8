import type { MutationType } from '../domain';
import type { SheetDefinition } from '../registers/exporting/sheetCells';
import { ATTENDANCE_PRESENTATION } from './attendance/presenters';
import { CLOSING_PRESENTATION } from './closings/presenters';
import { ENQUIRY_PRESENTATION } from './enquiries/presenters';
import { MEMBERSHIP_PRESENTATION } from './enrolment/presenters';
import { FINANCE_PRESENTATION } from './expenses/presenters';
import { BILLING_PRESENTATION } from './fees/presenters';
import { HELD_MONEY_PRESENTATION } from './heldMoney/presenters';
import { REGISTER_PRESENTATION } from './importExport/presenters';
import { LIBRARY_PRESENTATION } from './libraries/presenters';
import { LOCKER_PRESENTATION } from './lockers/presenters';
import { MESSAGE_PRESENTATION } from './messages/presenters';
import { MONTHLY_BILL_PRESENTATION } from './monthlyBills/presenters';
import { PAUSE_PRESENTATION } from './pauses/presenters';
import { PLAN_PRESENTATION } from './plans/presenters';
import { REJECTED_PAYMENT_PRESENTATION } from './rejectedPayments/presenters';
import { REVIEW_PRESENTATION } from './review/presenters';
import { ROOM_PRESENTATION } from './rooms/presenters';
import { SEAT_PRESENTATION } from './seats/presenters';
import { STUDENT_PRESENTATION } from './students/presenters';
import type { MutationPresenter } from './syncStatus/presenterTypes';

/** How each area of the domain appears outside its own screens: in Sync, Activity and the export. */
const PRESENTATIONS = [
  ATTENDANCE_PRESENTATION,
  BILLING_PRESENTATION,
  CLOSING_PRESENTATION,
  ENQUIRY_PRESENTATION,
  FINANCE_PRESENTATION,
  HELD_MONEY_PRESENTATION,
  LIBRARY_PRESENTATION,
  LOCKER_PRESENTATION,
  MEMBERSHIP_PRESENTATION,
  MESSAGE_PRESENTATION,
  MONTHLY_BILL_PRESENTATION,
  PAUSE_PRESENTATION,
  PLAN_PRESENTATION,
  REGISTER_PRESENTATION,
  REJECTED_PAYMENT_PRESENTATION,
  REVIEW_PRESENTATION,
  ROOM_PRESENTATION,
  SEAT_PRESENTATION,
  STUDENT_PRESENTATION,
] as const;

type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;
type PresentedType = KeyOfUnion<(typeof PRESENTATIONS)[number]['presenters']>;

const PRESENTERS: Record<PresentedType, MutationPresenter<unknown>> = Object.assign(
  {},
  ...PRESENTATIONS.map(({ presenters }) => presenters),
);

/** Fails to compile while an area of `MUTATIONS` is missing from `PRESENTATIONS`. */
export function getPresenter(type: MutationType): MutationPresenter<unknown> {
  return PRESENTERS[type];
}

export const EXPORT_SHEETS: readonly SheetDefinition[] = PRESENTATIONS.flatMap(
  ({ exportSheets }) => exportSheets,
);
