import { SectionLabel } from '../../components';
import type { MembershipDraft } from '../../domain';
import type { PlanChangeChoices } from '../../domain/pauses';
import { t } from '../../i18n';
import { PlanChoice } from '../enrolment/fields/PlanChoice';
import { SeatChoice } from '../enrolment/fields/SeatField';
import { ShiftChoice } from '../enrolment/fields/ShiftChoice';

interface BookingFieldsProps {
  booking: MembershipDraft;
  onChange: (choices: Partial<PlanChangeChoices>) => void;
}

/** The plan, shifts and seat of the days after a change of plan. */
export function BookingFields({ booking, onChange }: BookingFieldsProps) {
  return (
    <>
      <SectionLabel>{t('pauses:change.newPlan')}</SectionLabel>
      <PlanChoice draft={booking} onChange={(planId) => onChange({ planId })} />
      {booking.shifts.length > 0 && (
        <ShiftChoice draft={booking} onChange={(shiftIds) => onChange({ shiftIds })} />
      )}
      {!booking.isUnreserved && (
        <SeatChoice draft={booking} onChange={(seatId) => onChange({ seatId })} />
      )}
    </>
  );
}
