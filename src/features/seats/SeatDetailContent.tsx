import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import {
  Button,
  Columns,
  ListRow,
  PendingSyncBadge,
  SectionLabel,
  SheetContent,
  Text,
  useSnackbar,
} from '../../components';
import { isPendingSync, type Membership, type SeatDetail, type SeatHolder } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { formatPeriod, getShiftName } from '../../i18n';
import { SeatHolderCard } from './SeatHolderCard';
import { describeFreeShifts } from './seatText';

interface SeatDetailContentProps {
  detail: SeatDetail;
  onClose: () => void;
  onAssign: () => void;
  onRename: () => void;
  onMove: (membership: Membership) => void;
  onExchange: (membership: Membership) => void;
}

export function SeatDetailContent({
  detail,
  onAssign,
  onRename,
  ...cardProps
}: SeatDetailContentProps) {
  const { view, today } = useLibrary();
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();
  const [saveError, setSaveError] = useState<string | null>(null);
  const { seat, occupants, laterBookings, recentHolders, freeShifts } = detail;

  function saveActive(isActive: boolean) {
    return saveMutation({ type: 'editSeat', input: { seatId: seat.id, changes: { isActive } } });
  }

  async function undoDeactivation() {
    const result = await saveActive(true);
    showSnackbar(result.isAccepted ? `${seat.label} is back in use` : result.message);
  }

  async function toggleActive() {
    const result = await saveActive(!seat.isActive);
    if (!result.isAccepted) return setSaveError(result.message);
    cardProps.onClose();
    showSnackbar(
      seat.isActive
        ? {
            message: `${seat.label} deactivated`,
            actions: [{ label: 'Undo', onPress: undoDeactivation }],
          }
        : `${seat.label} is back in use`,
    );
  }

  function renderHolder(holder: SeatHolder) {
    return <SeatHolderCard key={holder.membership.id} holder={holder} {...cardProps} />;
  }

  /** An occupant's renewal is one line, since their card is above it. */
  function renderBooking(booking: SeatHolder) {
    const { membership, studentSummary } = booking;
    const isRenewal = occupants.some((occupant) => occupant.studentSummary === studentSummary);
    if (!isRenewal) return renderHolder(booking);
    return (
      <ListRow
        key={membership.id}
        icon={RefreshCw}
        title={studentSummary.student.name}
        subtitle={`Renewed · ${getShiftName(view, membership.shiftId)} · ${formatPeriod(membership, today)}`}
      />
    );
  }

  function renderMainButton() {
    if (!seat.isActive)
      return <Button variant="accent" label="Reactivate" onPress={toggleActive} />;
    return (
      freeShifts.length > 0 && (
        <Button variant="accent" icon={UserPlus} label="Assign student" onPress={onAssign} />
      )
    );
  }

  return (
    <SheetContent
      title={`Seat ${seat.label}`}
      subtitle={describeFreeShifts(detail)}
      error={saveError}
      footer={renderMainButton()}
    >
      {isPendingSync(seat) && <PendingSyncBadge />}
      {!seat.isActive && (
        <Text tone="secondary">It cannot be assigned and is left out of your seat counts.</Text>
      )}
      {occupants.map(renderHolder)}
      {laterBookings.length > 0 && <SectionLabel>Booked for later</SectionLabel>}
      {laterBookings.map(renderBooking)}
      {recentHolders.length > 0 && <SectionLabel>Recently expired here</SectionLabel>}
      {recentHolders.map(renderHolder)}
      <Columns>
        <Button variant="outline" compact icon={Pencil} label="Rename" onPress={onRename} />
        {seat.isActive && (
          <Button variant="outline" compact icon={Ban} label="Deactivate" onPress={toggleActive} />
        )}
      </Columns>
    </SheetContent>
  );
}
