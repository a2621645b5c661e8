import { z } from 'zod';

import { LIMITS, parseSeatLabels, separateNewLabels, type SeatLabelProblem } from '../../domain';
import type { Locker } from '../../domain/lockers';
import { describeLimit, t } from '../../i18n';

function describeProblem(problem: SeatLabelProblem): string {
  if (problem.code === 'tooManySeats') return describeLimit('lockerCount');
  return problem.code === 'labelTooLong'
    ? t('lockers:add.labelTooLong', { text: problem.text, limit: LIMITS.seatLabelLength })
    : t('lockers:add.invalid');
}

/** Reads typed labels and ranges as the labels to add. Those of existing `lockers` are skipped. */
export function createNewLockersSchema(lockers: readonly Pick<Locker, 'label'>[]) {
  return z.string().transform((text, context) => {
    const parsed = parseSeatLabels(text);
    if ('problem' in parsed) {
      context.addIssue(describeProblem(parsed.problem));
      return z.NEVER;
    }
    const { newLabels } = separateNewLabels(parsed.labels, lockers);
    if (newLabels.length === 0) context.addIssue(t('lockers:add.allExist'));
    if (newLabels.length + lockers.length > LIMITS.lockerCount) {
      context.addIssue(describeLimit('lockerCount'));
    }
    return newLabels;
  });
}
