import type { Translation } from '../catalogueTypes';

export const heldMoney: Translation<'heldMoney'> = {
  'settle.entry': '{{name}} की सिक्योरिटी या एडवांस का हिसाब',
  'settle.activity': '{{name}} की सिक्योरिटी या एडवांस का हिसाब किया',
  'settled.applied': '{{amount}} बकाया में लगाए',
  'settled.kept': '{{amount}} रख लिए',
  'settled.returned': '{{payment}} लौटाए',
  open: 'सिक्योरिटी और एडवांस खोलें',
  'part.deposit': '{{amount}} सिक्योरिटी',
  'part.advance': '{{amount}} एडवांस',
};
