import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';

import { SectionLabel, SelectField } from '../../components';
import type { MembershipDraft } from '../../domain';
import type { PlanChangeChoices } from '../../domain/pauses';
import { t } from '../../i18n';
import { useChoiceErrorText } from '../enrolment/draftErrors';
import { PlanChoice } from '../enrolment/fields/PlanChoice';
import { SeatPickerSheet } from '../enrolment/fields/SeatPicker';
import { ShiftChoice } from '../enrolment/fields/ShiftChoice';

interface BookingFieldsProps {
  booking: MembershipDraft;
  onChange: (choices: Partial<PlanChangeChoices>) => void;
}

/** The plan, shifts and seat of the days after a change of plan. */
export function BookingFields({ booking, onChange }: BookingFieldsProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const seatError = useChoiceErrorText(booking.errors.seatId);
  return (
    <>
      <SectionLabel>{t('pauses:change.newPlan')}</SectionLabel>
      <PlanChoice draft={booking} onChange={(planId) => onChange({ planId })} />
      {booking.shifts.length > 0 && (
        <ShiftChoice draft={booking} onChange={(shiftIds) => onChange({ shiftIds })} />
      )}
      {!booking.isUnreserved && (
        <SelectField
          label={t('seats:field.label', { freeCount: booking.availability.freeCount })}
          value={booking.seatLabel}
          icon={LayoutGrid}
          error={seatError}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <SeatPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        request={booking.seatRequest}
        selectedSeatId={booking.seatId}
        onSelect={(seatId) => onChange({ seatId })}
      />
    </>
  );
}
