import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';

import { Banner, Chip, ChipRow, SelectField, Text } from '../../components';
import { getSeatAvailability, type SeatRequest } from '../../domain';
import type { SeatObstacle } from '../../domain/pauses';
import { useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { describeRejection, getSeatLabel, t } from '../../i18n';
import { SeatPickerSheet } from '../enrolment/fields/SeatPicker';

interface OtherSeatFieldProps {
  obstacle: SeatObstacle;
  request: SeatRequest;
  seatId: string | null;
  onChange: (seatId: string) => void;
}

/** Names the conflicting booking, and offers the seats that are free for the new dates. */
export function OtherSeatField({ obstacle, request, seatId, onChange }: OtherSeatFieldProps) {
  const { view, today } = useLibrary();
  const { freeCount, suggestedSeatId } = useLibraryQuery(getSeatAvailability, request);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Banner tone={seatId ? 'info' : 'error'} message={describeRejection(obstacle, view, today)} />
      {freeCount === 0 && <Text variant="secondary">{t('pauses:seat.noneFree')}</Text>}
      {!seatId && suggestedSeatId && (
        <ChipRow>
          <Chip
            label={t('pauses:seat.moveTo', { seat: getSeatLabel(view, suggestedSeatId) })}
            onPress={() => onChange(suggestedSeatId)}
          />
        </ChipRow>
      )}
      {freeCount > 0 && (
        <SelectField
          label={t('pauses:seat.other')}
          value={seatId && getSeatLabel(view, seatId)}
          icon={LayoutGrid}
          hint={t('pauses:seat.hint')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <SeatPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        request={request}
        selectedSeatId={seatId}
        onSelect={onChange}
      />
    </>
  );
}
