import { z } from 'zod';

import {
  formatCount,
  LIMIT_TEXTS,
  LIMITS,
  parseSeatLabels,
  separateNewLabels,
  type Seat,
  type SeatLabelProblem,
} from '../../domain';

const MAX_LISTED_LABEL_COUNT = 4;

/** A1, A2, A3 … A20 */
export function abbreviateLabels(labels: readonly string[]): string {
  if (labels.length <= MAX_LISTED_LABEL_COUNT) return labels.join(', ');
  return `${labels.slice(0, MAX_LISTED_LABEL_COUNT - 1).join(', ')} … ${labels.at(-1)}`;
}

export function describeExistingSeats(seats: readonly Seat[]): string {
  const labelText = abbreviateLabels(seats.map(({ label }) => label));
  const sentence = `${labelText} already ${seats.length === 1 ? 'exists' : 'exist'}.`;
  return seats.some((seat) => !seat.isActive)
    ? `${sentence} Look under “Not in use” to reactivate a seat.`
    : sentence;
}

function describeLabelProblem(problem: SeatLabelProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'Enter a label such as A1, or a range such as A1–A20.';
    case 'tooManySeats':
      return LIMIT_TEXTS.activeSeatCount;
    case 'mismatchedRange':
      return `Both ends of “${problem.text}” must begin the same way. Write each row as its own range: A1–A10, B1–B10.`;
    case 'labelTooLong':
      return `“${problem.text}” is too long. A label can have up to ${LIMITS.seatLabelLength} characters.`;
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
      return rejectText(describeExistingSeats(result.existingSeats));
    if (result.newLabels.length > remainingCount) {
      const advice =
        remainingCount > 0
          ? `You can add ${formatCount(remainingCount, 'more seat')}.`
          : 'Deactivate one first.';
      return rejectText(`${describeLabelProblem({ code: 'tooManySeats' })} ${advice}`);
    }
    return result;
  });
}
