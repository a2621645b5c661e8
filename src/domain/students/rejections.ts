export type StudentRejection =
  | { code: 'duplicateMobile'; studentId: string }
  | { code: 'studentLeft' }
  | { code: 'studentNotLeft' }
  | { code: 'studentErased' }
  | { code: 'studentHasPayments' };
