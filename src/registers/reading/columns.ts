import { normalizeSearchText, parseMobile } from '../../domain';

/** The exported students sheet uses these labels as its headings. */
export const FIELD_LABELS = {
  name: 'Name',
  mobile: 'Mobile',
  seat: 'Seat',
  shift: 'Shift',
  plan: 'Plan',
  startDate: 'Start date',
  endDate: 'End date',
  fee: 'Fee',
  discount: 'Discount',
  paid: 'Paid',
  earlierDue: 'Earlier dues',
  balance: 'Balance',
  mode: 'Payment mode',
  status: 'Status',
  joinedOn: 'Joined on',
  leftOn: 'Left on',
  altMobile: 'Alternate mobile',
  address: 'Address',
  shiftHours: 'Shift hours',
} as const;

export type RegisterField = keyof typeof FIELD_LABELS;

export const REGISTER_FIELDS = Object.keys(FIELD_LABELS) as RegisterField[];

/** The column index of each field that the register has. */
export type ColumnMapping = Partial<Record<RegisterField, number>>;

/** When two headings name one field, the earlier synonym wins. */
const HEADING_SYNONYMS: Record<RegisterField, string> = {
  name: 'student name|name of student|full name|member name|candidate name|student|member|नाम|छात्र का नाम',
  mobile: 'mob|student mobile|mobile phone|phone|ph|contact|cell|whatsapp|मोबाइल|फोन',
  seat: 'desk|table|cabin|chair|सीट',
  shift: 'shift name|slot|time slot|batch|timing|timings|time|शिफ्ट',
  plan: 'plan name|package|membership|membership plan|membership type|duration|प्लान',
  startDate: 'start|from|from date|valid from|starts on|starting date|renewal date|date|तारीख',
  endDate:
    'end|to|to date|valid till|valid upto|valid until|valid to|validity|expiry date|expiry|expires|expires on|ends on|ending date|till|upto|paid till|due date|next due date',
  fee: 'fees|total fee|total fees|fee amount|monthly fee|monthly fees|total amount|amount|amt|total|price|rent|फीस|शुल्क',
  discount: 'concession|छूट',
  paid: 'amount paid|paid amount|amt paid|fee paid|fees paid|received|amount received|जमा',
  earlierDue: 'previous due|previous dues|previous balance|old due|old dues|old balance|arrears',
  balance:
    'bal|due|dues|total due|balance due|balance amount|due amount|amount due|fee due|fees due|pending|pending amount|pending fee|pending fees|remaining|outstanding|बाकी|बकाया',
  mode: 'mode|mode of payment|payment method|paid by',
  status: 'student status|fee status|payment status',
  joinedOn:
    'joining date|date of joining|join date|doj|joined|joining|admission date|date of admission',
  leftOn: 'left date|leaving date|date of leaving',
  altMobile: 'other mobile|alt mobile|alternate phone|parent mobile|guardian mobile|mobile 2',
  address: 'पता',
  shiftHours: 'hours',
};

/** Drops case, punctuation, units and filler words: `Mob. No.` gives `mob`. */
function getHeadingKey(heading: string): string {
  return normalizeSearchText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\(.*?\)|['’]s\b/g, ' ')
    .split(/[^a-z\d\u0900-\u097f]+/)
    .filter((word) => !/^(no|num|number|the|in|rs|inr|नंबर)$/.test(word))
    .join('');
}

const HEADING_KEYS = REGISTER_FIELDS.map((field) => {
  const headings = [FIELD_LABELS[field], ...HEADING_SYNONYMS[field].split('|')];
  return { field, keys: headings.map(getHeadingKey) };
});

export function recognizeColumns(headings: readonly string[]): ColumnMapping {
  const columnKeys = headings.map(getHeadingKey);
  const mapping: ColumnMapping = {};
  for (const { field, keys } of HEADING_KEYS) {
    const key = keys.find((candidate) => columnKeys.includes(candidate));
    if (key) mapping[field] = columnKeys.indexOf(key);
  }
  // Most registers have one date of joining, and it starts the period.
  const { joinedOn, ...otherColumns } = mapping;
  const hasPlainDate = columnKeys[mapping.startDate ?? -1] === 'date';
  if (joinedOn === undefined || (mapping.startDate !== undefined && !hasPlainDate)) return mapping;
  return { ...otherColumns, startDate: joinedOn };
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return mapping.name !== undefined && mapping.mobile !== undefined;
}

export function findMappedField(
  mapping: ColumnMapping,
  columnIndex: number,
): RegisterField | undefined {
  return REGISTER_FIELDS.find((field) => mapping[field] === columnIndex);
}

/** A column holds one field, and a field comes from one column. `null` leaves the column out. */
export function mapColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: RegisterField | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}

/** How many leading rows can hold titles and the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface HeaderMatch {
  /** -1 when the students start in the first row. */
  rowIndex: number;
  mapping: ColumnMapping;
  fieldCount: number;
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** Finds the row that names the most fields, else the row above the first mobile number. */
export function findHeader(rows: readonly (readonly string[])[]): HeaderMatch {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  let best: HeaderMatch = { rowIndex: -1, mapping: {}, fieldCount: 0 };
  leadingRows.forEach((cells, rowIndex) => {
    const mapping = recognizeColumns(cells);
    const fieldCount = Object.keys(mapping).length;
    if (fieldCount > best.fieldCount) best = { rowIndex, mapping, fieldCount };
  });
  if (best.fieldCount >= 2) return best;

  const firstStudentIndex = leadingRows.findIndex(
    (cells) => countFilledCells(cells) >= 2 && cells.some((cell) => parseMobile(cell) !== null),
  );
  const rowIndex = firstStudentIndex < 0 ? 0 : firstStudentIndex - 1;
  const mapping = recognizeColumns(leadingRows[rowIndex] ?? []);
  return { rowIndex, mapping, fieldCount: Object.keys(mapping).length };
}

/** A, B, … Z, AA: as a spreadsheet names its columns. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
