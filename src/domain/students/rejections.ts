import type { StudentChange } from './records';

export type StudentRejection =
  | { code: 'duplicateMobile'; studentId: string }
  | { code: 'studentChanged'; change?: StudentChange }
  | { code: 'studentLeft'; change?: StudentChange }
  | { code: 'studentNotLeft'; change?: StudentChange }
  | { code: 'studentErased' }
  | { code: 'studentHasPayments' };
