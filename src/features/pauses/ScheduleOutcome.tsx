import { Banner } from '../../components';
import type { Rejected } from '../../domain';
import type { SchedulePreview } from '../../domain/pauses';
import { useLibrary } from '../../hooks/useLibrary';
import { describeRejection } from '../../i18n';
import { OtherSeatField } from './OtherSeatField';
import { SchedulePanel } from './SchedulePanel';

interface ScheduleOutcomeProps {
  preview: SchedulePreview | Rejected;
  seatId: string | null;
  onSeatChange: (seatId: string) => void;
}

export function canSaveSchedule({ preview, seatId }: Omit<ScheduleOutcomeProps, 'onSeatChange'>) {
  return preview.isAccepted && (preview.obstacle === null || seatId !== null);
}

export function ScheduleOutcome({ preview, seatId, onSeatChange }: ScheduleOutcomeProps) {
  const { view, today } = useLibrary();
  if (!preview.isAccepted) {
    return <Banner tone="error" message={describeRejection(preview.rejection, view, today)} />;
  }
  const { obstacle, seatRequest } = preview;
  // Another seat cannot settle a conflict on days that have all passed.
  if (obstacle && !seatRequest) {
    return <Banner tone="error" message={describeRejection(obstacle, view, today)} />;
  }
  return (
    <>
      {obstacle && seatRequest && (
        <OtherSeatField
          obstacle={obstacle}
          request={seatRequest}
          seatId={seatId}
          onChange={onSeatChange}
        />
      )}
      <SchedulePanel preview={preview} />
    </>
  );
}
