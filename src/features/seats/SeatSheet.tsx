import type { Dispatch } from 'react';

import { BottomSheet, SheetContent, Text } from '../../components';
import { getSeatDetail } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { AddSeatsContent } from './AddSeatsContent';
import { AssignSeatContent } from './AssignSeatContent';
import { ExchangeContent, HolderChoiceContent } from './ExchangeContent';
import { MoveStudentContent } from './MoveStudentContent';
import { RenameSeatContent } from './RenameSeatContent';
import { SeatDetailContent } from './SeatDetailContent';
import type { SeatsAction, SeatSheetState } from './seatsState';

interface SeatSheetProps {
  sheet: SeatSheetState | null;
  /** The shift that the screen is filtered to. */
  shiftId: string | null;
  dispatch: Dispatch<SeatsAction>;
}

interface SingleSeatContentProps extends Omit<SeatSheetProps, 'sheet'> {
  kind: 'detail' | 'assign' | 'rename';
  seatId: string;
  onClose: () => void;
}

function SingleSeatContent({ kind, seatId, shiftId, dispatch, onClose }: SingleSeatContentProps) {
  const detail = useLibraryQuery(getSeatDetail, seatId);
  if (!detail) {
    return (
      <SheetContent title={t('seats:notFound.title')}>
        <Text tone="secondary">{t('seats:notFound.message')}</Text>
      </SheetContent>
    );
  }
  if (kind === 'rename') return <RenameSeatContent seat={detail.seat} onClose={onClose} />;
  if (kind === 'assign')
    return <AssignSeatContent detail={detail} preferredShiftId={shiftId} onClose={onClose} />;
  return (
    <SeatDetailContent
      detail={detail}
      onClose={onClose}
      onAssign={() => dispatch({ type: 'openSheet', sheet: { kind: 'assign', seatId } })}
      onRename={() => dispatch({ type: 'openSheet', sheet: { kind: 'rename', seatId } })}
      onMove={(membership) => dispatch({ type: 'openSheet', sheet: { kind: 'move', membership } })}
      onExchange={(first) => dispatch({ type: 'startExchange', first })}
    />
  );
}

/** The one sheet of the Seats screen. Its content follows `sheet`. */
export function SeatSheet({ sheet, shiftId, dispatch }: SeatSheetProps) {
  function closeSheet() {
    dispatch({ type: 'closeSheet' });
  }

  function renderContent(state: SeatSheetState) {
    switch (state.kind) {
      case 'addSeats':
        return <AddSeatsContent onClose={closeSheet} />;
      case 'move':
        return <MoveStudentContent membership={state.membership} onClose={closeSheet} />;
      case 'chooseHolder':
        return (
          <HolderChoiceContent
            seatId={state.seatId}
            holders={state.holders}
            onChoose={(membership) => dispatch({ type: 'pickHolder', membership })}
          />
        );
      case 'confirmExchange':
        return (
          <ExchangeContent
            first={state.first}
            second={state.second}
            onExchanged={() => dispatch({ type: 'endExchange' })}
          />
        );
      default:
        return (
          <SingleSeatContent
            {...state}
            shiftId={shiftId}
            dispatch={dispatch}
            onClose={closeSheet}
          />
        );
    }
  }

  return (
    <BottomSheet isOpen={sheet !== null} onClose={closeSheet}>
      {sheet && renderContent(sheet)}
    </BottomSheet>
  );
}
