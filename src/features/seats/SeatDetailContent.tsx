import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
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
  useConfirm,
  useSnackbar,
} from '../../components';
import {
  isPendingSync,
  joinDetails,
  type SeatedMembership,
  type SeatDetail,
  type SeatHolder,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { formatPeriod, getShiftNames, t } from '../../i18n';
import { SeatHolderCard } from './SeatHolderCard';
import { describeFreeShifts } from './seatText';

interface SeatDetailContentProps {
  detail: SeatDetail;
  onClose: () => void;
  onAssign: () => void;
  onRename: () => void;
  onMove: (membership: SeatedMembership) => void;
  onExchange: (membership: SeatedMembership) => void;
}

export function SeatDetailContent({
  detail,
  onAssign,
  onRename,
  ...cardProps
}: SeatDetailContentProps) {
  const { view, today } = useLibrary();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [saveError, setSaveError] = useState<string | null>(null);
  const { seat, occupants, laterBookings, recentHolders, freeShiftIds, canDelete } = detail;

  function saveActive(isActive: boolean) {
    return saveMutation({ type: 'editSeat', input: { seatId: seat.id, changes: { isActive } } });
  }

  async function undoDeactivation() {
    const result = await saveActive(true);
    showSnackbar(
      result.isAccepted ? t('seats:detail.reactivated', { seat: seat.label }) : result.message,
    );
  }

  async function toggleActive() {
    const result = await saveActive(!seat.isActive);
    if (!result.isAccepted) return setSaveError(result.message);
    cardProps.onClose();
    showSnackbar(
      seat.isActive
        ? {
            message: t('seats:detail.deactivated', { seat: seat.label }),
            actions: [{ label: t('seats:detail.undo'), onPress: undoDeactivation }],
          }
        : t('seats:detail.reactivated', { seat: seat.label }),
    );
  }

  async function deleteSeat() {
    const isConfirmed = await requestConfirmation({
      title: t('seats:delete.title', { seat: seat.label }),
      message: t('seats:delete.message'),
      confirmLabel: t('seats:delete.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await saveMutation({ type: 'deleteSeat', input: { seatId: seat.id } });
    if (!result.isAccepted) return setSaveError(result.message);
    cardProps.onClose();
    showSnackbar(t('seats:delete.saved', { seat: seat.label }));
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
        subtitle={t('seats:detail.renewed', {
          shift: getShiftNames(view, membership.shiftIds),
          period: formatPeriod(membership, today),
        })}
      />
    );
  }

  function renderMainButton() {
    if (!seat.isActive)
      return (
        <Button variant="accent" label={t('seats:detail.reactivate')} onPress={toggleActive} />
      );
    return (
      freeShiftIds.length > 0 && (
        <Button
          variant="accent"
          icon={UserPlus}
          label={t('seats:detail.assign')}
          onPress={onAssign}
        />
      )
    );
  }

  return (
    <SheetContent
      title={t('seats:detail.title', { seat: seat.label })}
      subtitle={describeFreeShifts(view, detail)}
      error={saveError}
      footer={renderMainButton()}
    >
      {isPendingSync(seat) && <PendingSyncBadge />}
      {!seat.isActive && <Text tone="secondary">{t('seats:detail.inactiveNote')}</Text>}
      {occupants.map(renderHolder)}
      {detail.trials.map(({ id, name, shiftIds, trial }) => (
        <ListRow
          key={id}
          icon={Hourglass}
          title={t('floorPlan:trialOf', { name })}
          subtitle={joinDetails([
            getShiftNames(view, shiftIds),
            trial && formatPeriod(trial, today),
          ])}
        />
      ))}
      {laterBookings.length > 0 && <SectionLabel>{t('seats:detail.laterBookings')}</SectionLabel>}
      {laterBookings.map(renderBooking)}
      {recentHolders.length > 0 && <SectionLabel>{t('seats:detail.recentHolders')}</SectionLabel>}
      {recentHolders.map(renderHolder)}
      <Columns>
        <Button
          variant="outline"
          compact
          icon={Pencil}
          label={t('seats:detail.rename')}
          onPress={onRename}
        />
        {seat.isActive && (
          <Button
            variant="outline"
            compact
            icon={Ban}
            label={t('seats:detail.deactivate')}
            onPress={toggleActive}
          />
        )}
      </Columns>
      {canDelete && (
        <Button
          variant="outline"
          compact
          icon={Trash2}
          label={t('seats:delete.confirm')}
          onPress={deleteSeat}
        />
      )}
    </SheetContent>
  );
}
