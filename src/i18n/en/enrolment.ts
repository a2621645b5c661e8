export const enrolment = {
  'rejection.invalidPeriod':
    'The end date must be on or after the start date, and within 3 years of it.',
  'rejection.membershipReleased':
    'This membership ended when the student left, so it cannot be changed.',
  'rejection.noPaidDays': 'These dates have not been paid for. Start a new membership instead.',
  'rejection.planShiftMismatch': 'A shift plan needs a shift, and a full-day plan cannot have one.',
  'rejection.priceMismatch': 'The plan’s price has changed. Save again to use the new price.',
  'rejection.membershipOverlap': 'This student already has a membership for {{period}}.',
} as const;
