export const seats = {
  'rejection.seatTaken': '{{seat}} is taken by {{name}}, {{period}}.',
  'rejection.seatConflict': '{{seat}} is taken by {{name}} for {{shift}}, {{period}}.',
  'rejection.seatInactive': '{{seat}} is not in use. Choose another seat.',
  'rejection.seatOccupied': '{{seat}} is booked by {{name}}. Move them first.',
  'rejection.duplicateSeatLabel': 'There is already a seat called {{label}}.',
  'rejection.studentMoved': 'This seat and shift are no longer held by {{name}}.',
} as const;
