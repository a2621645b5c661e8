import { useConfirm, useSnackbar } from '../../components';
import { toSeatOccupant, type Membership, type SeatPosition } from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { getHolderName } from '../enrolment/seatText';
import { describePosition } from './seatText';

/** The returned function confirms and saves a move, or says why not, and tells if it was saved. */
export function useMoveStudent() {
  const { view } = useLibrary();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function showRejection(title: string, message: string): Promise<false> {
    await requestConfirmation({ title, message, confirmLabel: 'OK', cancelLabel: null });
    return false;
  }

  return async function moveStudent(
    membership: Membership,
    target: SeatPosition,
  ): Promise<boolean> {
    const name = getHolderName(view, membership);
    const targetText = describePosition(view, target);
    if (target.seatId === membership.seatId && target.shiftId === membership.shiftId) {
      return showRejection('Nothing to change', `${name} already has ${targetText}.`);
    }

    const isConfirmed = await requestConfirmation({
      title: `Move ${name} to ${targetText}?`,
      message: `${describePosition(view, membership)} is freed from today. Their dates and fees stay the same.`,
      confirmLabel: 'Move student',
    });
    if (!isConfirmed) return false;

    const result = await saveMutation({
      type: 'moveStudent',
      input: { occupant: toSeatOccupant(membership), target },
    });
    if (!result.isAccepted) return showRejection(`Could not move ${name}`, result.message);
    showSnackbar(`${name} moved to ${targetText}`);
    return true;
  };
}
