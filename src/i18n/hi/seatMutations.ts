import type { Translation } from '../catalogueTypes';
import type { seatMutations as english } from '../en/seatMutations';

export const seatMutations: Translation<typeof english> = {
  'addSeats.entry_one': '{{count}} सीट जोड़ना',
  'addSeats.entry_other': '{{count}} सीटें जोड़ना',
  'addSeats.activity': 'सीटें जोड़ीं',
  'editSeat.entry': 'सीट बदलना',
  'editSeat.activity': 'सीट {{seat}} में बदलाव किया',
  'moveStudent.entry': '{{name}} की सीट बदलना',
  'moveStudent.activity': '{{name}} को सीट {{seat}} दी',
  'exchangeSeats.entry': '{{name}} की सीट की अदला-बदली',
  'exchangeSeats.activity': '{{name}} और {{otherName}} की सीटें आपस में बदलीं',
  labelRange: '{{firstLabel}} से {{lastLabel}} तक',
  reactivate: 'फिर चालू करना',
  deactivate: 'बंद करना',
  withStudent: '{{name}} के साथ',
  openSeats: 'सीटें खोलें',
  'deleteSeat.entry': 'सीट हटाना',
  'deleteSeat.activity': 'सीट हटाई',
};
