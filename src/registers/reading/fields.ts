/** What a column can hold. `month` is what was paid for the month that its heading names. */
const FIELD_KINDS = {
  name: 'text',
  mobile: 'mobile',
  seat: 'text',
  room: 'text',
  shift: 'text',
  shiftHours: 'text',
  plan: 'text',
  duration: 'text',
  startDate: 'date',
  endDate: 'date',
  dueDate: 'date',
  period: 'text',
  joinedOn: 'date',
  leftOn: 'date',
  pauses: 'paragraph',
  fee: 'amount',
  monthlyFee: 'amount',
  discount: 'amount',
  paid: 'amount',
  month: 'text',
  earlierDue: 'amount',
  balance: 'amount',
  paidOn: 'date',
  mode: 'text',
  status: 'text',
  registrationFee: 'amount',
  deposit: 'amount',
  advance: 'amount',
  locker: 'text',
  lockerFee: 'amount',
  planPrice: 'amount',
  agreedPrice: 'amount',
  altMobile: 'mobile',
  address: 'paragraph',
  guardianName: 'text',
  guardianMobile: 'mobile',
  exam: 'text',
  idType: 'text',
  idNumber: 'text',
  notes: 'paragraph',
} as const;

export type RegisterField = keyof typeof FIELD_KINDS;

export const REGISTER_FIELDS = Object.keys(FIELD_KINDS) as RegisterField[];

export function getFieldKind(field: RegisterField) {
  return FIELD_KINDS[field];
}

/** The fields that several columns can share, and what joins their cells. */
export const FIELD_SEPARATORS: Partial<Record<RegisterField, string>> = {
  name: ' ',
  shift: ' + ',
  shiftHours: ' - ',
  paid: '+',
  mode: '+',
  status: ' / ',
  address: ', ',
  notes: '\n',
  month: '',
};

/** Cleaned text by field. A field without a column is absent; a blank cell is empty. */
export type RowCells = Partial<Record<RegisterField, string>>;
