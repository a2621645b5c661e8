import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';

import { Chip, ChipRow, FormField, SelectField } from '../../../components';
import type { MembershipDraft } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { getSeatLabel, getShiftNames, t } from '../../../i18n';
import { useChoiceErrorText } from '../draftErrors';
import { describeFreeSeat } from '../seatText';
import type { EnrolmentForm } from '../useEnrolmentForm';
import { SeatPickerSheet } from './SeatPicker';

/** A longer name does not fit in the field's label at 320 dp. */
const MAX_SHIFT_NAME_LENGTH = 10;

interface SeatChoiceProps {
  draft: MembershipDraft;
  onChange: (seatId: string) => void;
}

export function SeatChoice({ draft, onChange }: SeatChoiceProps) {
  const { view, today } = useLibrary();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { availability, seatId, seatOption, shiftIds, errors } = draft;
  const errorText = useChoiceErrorText(errors.seatId);
  const shiftName = getShiftNames(view, shiftIds);
  const isShiftNamed = shiftIds.length > 0 && shiftName.length <= MAX_SHIFT_NAME_LENGTH;
  const { freeCount, options, suggestedSeatId } = availability;
  const suggestedSeat = options.find(({ seat }) => seat.id === suggestedSeatId)?.seat;

  return (
    <>
      <SelectField
        label={
          isShiftNamed
            ? t('seats:field.labelInShift', { freeCount, shift: shiftName })
            : t('seats:field.label', { freeCount })
        }
        value={seatId ? getSeatLabel(view, seatId) : undefined}
        icon={LayoutGrid}
        error={errorText}
        hint={seatOption ? describeFreeSeat(view, today, seatOption) : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {errors.seatId && suggestedSeat ? (
        <ChipRow>
          <Chip
            label={t('seats:field.useInstead', { seat: suggestedSeat.label })}
            onPress={() => onChange(suggestedSeat.id)}
          />
        </ChipRow>
      ) : null}
      <SeatPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        request={draft.seatRequest}
        selectedSeatId={seatId}
        onSelect={onChange}
      />
    </>
  );
}

export function SeatField({ form, draft }: { form: EnrolmentForm; draft: MembershipDraft }) {
  return (
    <FormField
      control={form.control}
      name="membership.seatId"
      render={({ onChange }) => <SeatChoice draft={draft} onChange={onChange} />}
    />
  );
}
