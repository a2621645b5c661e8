import { useConfirm, useSnackbar } from '../../components';
import {
  getSeatOccupant,
  hasSameShifts,
  isHigherPricedMove,
  type SeatedMembership,
  type SeatPosition,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { t } from '../../i18n';
import { getHolderName } from '../enrolment/seatText';
import { useSeatConfirmation } from '../enrolment/useSeatConfirmation';
import { describePosition } from './seatText';

/** The returned function confirms and saves a move, or says why not, and tells if it was saved. */
export function useMoveStudent() {
  const { view, today } = useLibrary();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const confirmSeat = useSeatConfirmation();
  const showSnackbar = useSnackbar();

  async function showRejection(title: string, message: string): Promise<false> {
    await requestConfirmation({
      title,
      message,
      confirmLabel: t('seats:move.acknowledge'),
      cancelLabel: null,
    });
    return false;
  }

  return async function moveStudent(
    membership: SeatedMembership,
    target: SeatPosition,
  ): Promise<boolean> {
    const name = getHolderName(view, membership);
    const position = describePosition(view, target);
    if (
      target.seatId === membership.seatId &&
      hasSameShifts(target.shiftIds, membership.shiftIds)
    ) {
      return showRejection(
        t('seats:move.unchangedTitle'),
        t('seats:move.unchanged', { name, position }),
      );
    }

    if (!(await confirmSeat({ ...membership, ...target }))) return false;

    const occupant = getSeatOccupant(view, today, membership);
    const sentences = [
      t('seats:move.confirmMessage', { position: describePosition(view, membership) }),
    ];
    if (isHigherPricedMove(view, today, membership, target.shiftIds))
      sentences.push(t('seats:move.higherPricedNote'));
    const isConfirmed = await requestConfirmation({
      title: t('seats:move.confirmTitle', { name, position }),
      message: sentences.join(' '),
      confirmLabel: t('seats:move.confirm'),
    });
    if (!isConfirmed) return false;

    const result = await saveMutation({
      type: 'moveStudent',
      input: { occupant, target },
    });
    if (!result.isAccepted) return showRejection(t('seats:move.failed', { name }), result.message);
    showSnackbar(t('seats:move.saved', { name, position }));
    return true;
  };
}
