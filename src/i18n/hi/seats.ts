import type { Translation } from '../catalogueTypes';

export const seats: Translation<'seats'> = {
  'rejection.seatTaken': '{{seat}} {{name}} के पास है, {{period}}।',
  'rejection.seatConflict': '{{seat}} {{name}} के पास है: {{shift}}, {{period}}।',
  'rejection.seatInactive': '{{seat}} बंद है। दूसरी सीट चुनें।',
  'rejection.seatOccupied': '{{seat}} {{name}} के नाम है। पहले उनकी सीट बदलें।',
  'rejection.duplicateSeatLabel': '{{label}} नाम की सीट पहले से है।',
  'rejection.studentMoved': 'यह सीट और शिफ़्ट अब {{name}} के पास नहीं है।',
};
