/** They do not overlap, so one seat can be sold in each of them. */
export const SHIFT_PRESETS = [
  { code: 'morning', startTime: '06:00', endTime: '12:00' },
  { code: 'afternoon', startTime: '12:00', endTime: '17:00' },
  { code: 'evening', startTime: '17:00', endTime: '22:00' },
  { code: 'night', startTime: '22:00', endTime: '06:00' },
] as const;
