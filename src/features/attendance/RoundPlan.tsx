import type { ReactElement } from 'react';

import { EmptyState } from '../../components';
import { getFirstName, type LocalDate } from '../../domain';
import {
  isMarkedPresent,
  type Attendee,
  type Round,
  type RoundDraft,
} from '../../domain/attendance';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { FloorPlan } from '../../shared/floorPlan/FloorPlan';
import type { TileContent } from '../../shared/floorPlan/PlanTile';
import {
  describeLateStudent,
  describePausedStudent,
  describeStudent,
  joinAriaLabel,
} from '../../shared/floorPlan/studentTile';

function describeAttendee({ summary, expiredDays, isPaused }: Attendee, today: LocalDate) {
  if (isPaused) return describePausedStudent();
  return expiredDays > 0 ? describeLateStudent(expiredDays) : describeStudent(summary, today);
}

/** The id of a tile is the id of its seat, or of its student where they have no seat. */
function getTileId({ seatId, summary }: Attendee): string {
  return seatId ?? summary.student.id;
}

interface RoundPlanProps {
  round: Round;
  draft: RoundDraft;
  footer: ReactElement;
  onToggle: (attendee: Attendee) => void;
}

export function RoundPlan({ round, draft, footer, onToggle }: RoundPlanProps) {
  const today = useToday();
  const { floor, attendees } = round;
  const seats = floor.seats.filter(({ isActive }) => isActive);
  const labelsById = new Map(seats.map(({ id, label }) => [id, label]));
  const attendeesById = new Map(attendees.map((attendee) => [getTileId(attendee), attendee]));

  function getTile(id: string): TileContent | undefined {
    const label = labelsById.get(id);
    const attendee = attendeesById.get(id);
    if (!attendee) {
      if (!label) return undefined;
      const caption = t('seats:free');
      const ariaLabel = joinAriaLabel([label, caption]);
      return { label, caption, ariaLabel, appearance: 'free', isDisabled: true };
    }
    const { name } = attendee.summary.student;
    const { appearance, caption, description } = describeAttendee(attendee, today);
    const isChecked = isMarkedPresent(attendee, draft);
    const isNamedTwice = !label && appearance === 'paid';
    return {
      label: label ?? getFirstName(name),
      caption: isNamedTwice ? name.slice(getFirstName(name).length).trim() : caption,
      appearance: isChecked ? 'present' : appearance,
      ariaLabel: joinAriaLabel(
        description ? [label ?? getFirstName(name), caption, name, description] : [label, name],
      ),
      isChecked,
    };
  }

  function handleTilePress(id: string) {
    const attendee = attendeesById.get(id);
    if (attendee) onToggle(attendee);
  }

  if (attendees.length === 0) {
    return (
      <EmptyState
        illustration="seats"
        title={t('attendance:empty.title')}
        message={t('attendance:empty.message')}
      />
    );
  }
  return (
    <FloorPlan
      layout={floor.room}
      seats={seats}
      extraTiles={{
        title: t('attendance:withoutSeat'),
        ids: attendees.filter(({ seatId }) => seatId === null).map(getTileId),
      }}
      tileRole="checkbox"
      isRepeatable
      resetKey={`${floor.id}/${round.date}/${round.shiftId}`}
      getTile={getTile}
      onPressTile={handleTilePress}
      footer={footer}
    />
  );
}
