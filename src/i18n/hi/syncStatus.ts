import type { Translation } from '../catalogueTypes';

export const syncStatus: Translation<'syncStatus'> = {
  'entry.unnamedStudent': 'एक विद्यार्थी',
  'entry.amount': 'रकम {{amount}}',
  'entry.payment': '{{date}} को {{payment}}',
  'entry.rename': 'नया नाम {{name}}',
  'correction.correct': 'सुधारें',
  'correction.pickSeat': 'दूसरी सीट चुनें',
  'correction.payment': 'भुगतान सुधारें',
  'correction.movePayment': 'भुगतान मौजूदा बिल में जमा करें',
};
