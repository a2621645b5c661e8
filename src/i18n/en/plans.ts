export const plans = {
  'rejection.planArchived': 'This plan has been archived. Choose another plan.',
  'rejection.planInUse': 'Students have used this plan, so it can only be archived.',
  'rejection.planPriceMissing': 'This plan needs a price for the shift.',
  'rejection.shiftArchived': 'This shift has been archived. Choose another shift.',
  'rejection.shiftInUse': 'Students have used this shift, so it can only be archived.',
  'rejection.equalShiftTimes': 'A shift cannot start and end at the same time.',
  'rejection.invalidDuration': 'A plan can last up to {{dayCount}} days or {{monthCount}} months.',
  'rejection.shiftHoursConflict':
    '{{seat}} would be shared by {{firstName}} and {{secondName}} at the same time. Move one of them first.',
} as const;
