import { useState } from 'react';

import {
  Banner,
  Button,
  ChipGroup,
  OptionSheet,
  SectionLabel,
  SelectField,
  SheetContent,
  useSnackbar,
} from '../../components';
import { addDaysToDate, LIMITS } from '../../domain';
import { listTrialSeats, type EnquirySummary } from '../../domain/enquiries';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { formatDate, formatDuration, getShiftNames, t } from '../../i18n';

const DEFAULT_DAY_COUNT = 3;

function listDayOptions() {
  return Array.from({ length: LIMITS.trialDays }, (_, index) => ({
    value: String(index + 1),
    label: formatDuration({ unitCount: index + 1, durationUnit: 'day' }),
  }));
}

interface TrialFormProps {
  summary: EnquirySummary;
  onSaved: () => void;
}

export function TrialForm({ summary, onSaved }: TrialFormProps) {
  const { enquiry, offer } = summary;
  const { view, today } = useLibrary();
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave();
  const [expectedTrial] = useState(enquiry.trial);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [chosenSeatId, setChosenSeatId] = useState(enquiry.trial?.seatId ?? offer?.seat.id);
  const [isSeatListOpen, setIsSeatListOpen] = useState(false);
  const seats = useLibraryQuery(listTrialSeats, { enquiry, dayCount });
  const seat = seats.find(({ id }) => id === chosenSeatId) ?? seats[0];
  const endDate = addDaysToDate(today, dayCount - 1);
  const { id: enquiryId, name } = enquiry;

  async function handleSave() {
    if (!seat) return;
    const trial = { seatId: seat.id, startDate: today, endDate };
    const input = { enquiryId, trial, expectedTrial };
    if (!(await saveForm({ type: 'setEnquiryTrial', input }))) return;
    onSaved();
    showSnackbar(t('enquiries:trial.saved', { name, seat: seat.label }));
  }

  return (
    <SheetContent
      title={t('enquiries:trial.title', { name })}
      subtitle={getShiftNames(view, enquiry.shiftIds)}
      error={saveError}
      footer={
        seat && (
          <Button
            variant="accent"
            label={t('enquiries:trial.start', { seat: seat.label })}
            onPress={handleSave}
          />
        )
      }
    >
      <SectionLabel>{t('enquiries:trial.days')}</SectionLabel>
      <ChipGroup
        label={t('enquiries:trial.days')}
        options={listDayOptions()}
        value={String(dayCount)}
        onChange={(value) => setDayCount(Number(value))}
      />
      {seat ? (
        <SelectField
          label={t('enquiries:trial.seat')}
          value={seat.label}
          hint={t('enquiries:trial.hint', { date: formatDate(endDate, today) })}
          onPress={() => setIsSeatListOpen(true)}
        />
      ) : (
        <Banner
          tone="warning"
          message={t('enquiries:trial.noSeat', { shift: getShiftNames(view, enquiry.shiftIds) })}
        />
      )}
      <OptionSheet
        isOpen={isSeatListOpen}
        onClose={() => setIsSeatListOpen(false)}
        title={t('enquiries:trial.seat')}
        options={seats.map(({ id, label }) => ({ value: id, label }))}
        value={seat?.id ?? ''}
        onChange={setChosenSeatId}
      />
    </SheetContent>
  );
}
