/** Each ambiguity that a row can have, and its answers. The first answer is the default. */
export const QUESTION_ANSWERS = {
  currentPeriod: ['coveringToday', 'fromJoining'],
  joiningSpan: ['byFee', 'lastMonth', 'wholeSpan'],
  newerPeriod: ['leaveOut', 'renew'],
  missingYear: ['nearestYear', 'fix'],
  swappedDates: ['swap', 'keep'],
  futureStart: ['keep', 'fix'],
  distantDate: ['fix', 'keep'],
  implausiblePlan: ['keep', 'fix'],
  unpaidMonths: ['absent', 'earlierDue'],
  balanceAboveFee: ['earlierDue', 'fix'],
  balanceBelowFee: ['fix', 'discount'],
  paidAboveFee: ['fix', 'advance'],
  extrasInPaid: ['whenAboveFee', 'always'],
  partialPayment: ['fix', 'due'],
  missingPaid: ['due', 'paid'],
  mixedModes: ['other', 'cash', 'upi'],
  missingFee: ['planPrice', 'fix'],
  ownPrice: ['agreedPrice', 'planPrice'],
  oneDate: ['planLength', 'fix'],
  missingSeat: ['freeSeat', 'unreserved', 'rowAbove'],
  missingShift: ['blankShift', 'rowAbove'],
  repeatedSeat: ['roomSeats', 'sameSeats'],
  hiddenRow: ['leaveOut', 'include'],
  struckRow: ['leaveOut', 'include'],
} as const;

export type QuestionCode = keyof typeof QUESTION_ANSWERS;

export const QUESTION_CODES = Object.keys(QUESTION_ANSWERS) as QuestionCode[];

export type Answer<Code extends QuestionCode = QuestionCode> =
  (typeof QUESTION_ANSWERS)[Code][number];

/** A question that the user has not answered is absent. */
export type Answers = { readonly [Code in QuestionCode]?: Answer<Code> };

/** Returns the answer to a question, and records that the current row depends on it. */
export type AskQuestion = <Code extends QuestionCode>(code: Code) => Answer<Code>;

export function getAnswer<Code extends QuestionCode>(answers: Answers, code: Code): Answer<Code> {
  return answers[code] ?? QUESTION_ANSWERS[code][0];
}

/** Adds each question that is asked to `askedCodes`. */
export function createAsker(answers: Answers, askedCodes: QuestionCode[]): AskQuestion {
  return (code) => {
    if (!askedCodes.includes(code)) askedCodes.push(code);
    return getAnswer(answers, code);
  };
}
