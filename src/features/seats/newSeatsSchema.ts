import { z } from 'zod';

import {
  LIMITS,
  parseSeatLabels,
  separateNewLabels,
  type Seat,
  type SeatLabelProblem,
} from '../../domain';
import { describeLimit, t } from '../../i18n';

const MAX_LISTED_LABEL_COUNT = 4;

/** A1, A2, A3 … A20 */
export function abbreviateLabels(labels: readonly string[]): string {
  if (labels.length <= MAX_LISTED_LABEL_COUNT) return labels.join(', ');
  return `${labels.slice(0, MAX_LISTED_LABEL_COUNT - 1).join(', ')} … ${labels.at(-1)}`;
}

export function describeExistingSeats(seats: readonly Seat[]): string {
  const labelText = abbreviateLabels(seats.map(({ label }) => label));
  const sentence = t('seats:add.existing', { count: seats.length, labels: labelText });
  return seats.some((seat) => !seat.isActive)
    ? `${sentence} ${t('seats:add.reactivateHint')}`
    : sentence;
}

export function describeLabelProblem(problem: SeatLabelProblem): string {
  switch (problem.code) {
    case 'empty':
      return t('seats:add.empty');
    case 'tooManySeats':
      return describeLimit('activeSeatCount');
    case 'mismatchedRange':
      return t('seats:add.mismatchedRange', { text: problem.text });
    case 'labelTooLong':
      return t('seats:add.labelTooLong', { text: problem.text, limit: LIMITS.seatLabelLength });
  }
}

/** Reads typed labels and ranges as the labels to add. Those of existing `seats` are skipped. */
export function createNewSeatsSchema(seats: readonly Seat[]) {
  const remainingCount = LIMITS.activeSeatCount - seats.filter((seat) => seat.isActive).length;
  return z.string().transform((text, context) => {
    function rejectText(message: string) {
      context.addIssue(message);
      return z.NEVER;
    }

    const parsed = parseSeatLabels(text);
    if ('problem' in parsed) return rejectText(describeLabelProblem(parsed.problem));
    const result = separateNewLabels(parsed.labels, seats);
    if (result.newLabels.length === 0)
      return rejectText(describeExistingSeats(result.existingRecords));
    if (result.newLabels.length > remainingCount) {
      const advice =
        remainingCount > 0
          ? t('seats:add.remaining', { count: remainingCount })
          : t('seats:add.deactivateFirst');
      return rejectText(`${describeLabelProblem({ code: 'tooManySeats' })} ${advice}`);
    }
    return result;
  });
}
