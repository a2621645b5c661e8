import { parseMonthCell } from './dateCells';
import type { RegisterField } from './fields';
import { listConcepts, type Concept } from './headingConcepts';
import { findShiftLabel } from './wordCells';
import { cacheByText } from './words';

/** What most cells of a column are. It decides a heading such as "Due" or "Validity". */
export type ContentKind = 'date' | 'month' | 'period' | 'amount' | 'mark' | 'text';

interface HeadingRule {
  field: RegisterField;
  /** A heading has all of these concepts, any of `optional`, and no other but `student`. */
  required: Concept[];
  optional: Concept[];
  content?: ContentKind;
  /** The column adds to another column of its field, and does not compete with it. */
  isPart?: boolean;
  /** Registers use the heading for another field too. */
  isAmbiguous?: boolean;
}

function defineRule(
  field: RegisterField,
  required: Concept[],
  optional: Concept[] = [],
  options: Pick<HeadingRule, 'content' | 'isPart' | 'isAmbiguous'> = {},
): HeadingRule {
  return { field, required, optional, ...options };
}

const PHONE: Concept[] = ['mobile', 'whatsApp', 'number'];
const MONEY: Concept[] = ['fee', 'amount', 'total'];
const TERM: Concept[] = ['date', 'valid', 'plan', 'duration', 'fee', 'monthly'];
const DATES = { content: 'date' } as const;
const PERIODS = { content: 'period' } as const;
const MONTHS = { content: 'month' } as const;
const AMOUNTS = { content: 'amount' } as const;
const AMBIGUOUS = { isAmbiguous: true };
const PART = { isPart: true };

/** The first rule that fits a heading applies. Of two columns for one field, the earlier rule wins. */
const RULES: readonly HeadingRule[] = [
  defineRule('name', ['name'], ['full']),
  defineRule('name', ['student']),
  defineRule('name', ['first', 'name']),
  defineRule('name', ['student', 'first']),
  defineRule('name', ['middle', 'name'], [], PART),
  defineRule('name', ['last', 'name'], [], PART),
  defineRule('name', ['student', 'last'], [], PART),
  defineRule('name', ['surname'], ['name'], PART),
  defineRule('mobile', ['mobile'], PHONE),
  defineRule('mobile', ['whatsApp'], PHONE),
  defineRule('altMobile', ['second', 'mobile'], PHONE),
  defineRule('altMobile', ['second', 'number']),
  defineRule('guardianName', ['guardian'], ['name']),
  defineRule('guardianMobile', ['guardian', 'mobile'], PHONE),
  defineRule('guardianMobile', ['guardian', 'number'], PHONE),
  defineRule('address', ['address'], ['permanent', 'full']),
  defineRule('address', ['locality'], ['name'], PART),
  defineRule('exam', ['exam'], ['name', 'type']),
  defineRule('notes', ['notes'], [], PART),
  defineRule('idType', ['id', 'type'], ['proof', 'card']),
  defineRule('idNumber', ['aadhaar'], ['id', 'card', 'number', 'last', 'four']),
  defineRule('idNumber', ['id', 'four'], ['last', 'number']),
  defineRule('idNumber', ['id', 'proof'], ['number']),
  defineRule('seat', ['seat'], ['number', 'name', 'id']),
  defineRule('room', ['room'], ['name', 'number', 'type']),
  defineRule('shift', ['shift'], ['name', 'number', 'type']),
  defineRule('shiftHours', ['time'], ['shift']),
  defineRule('shiftHours', ['time', 'start'], ['shift'], PART),
  defineRule('shiftHours', ['time', 'end'], ['shift'], PART),
  defineRule('locker', ['locker'], ['number']),

  defineRule('period', ['valid'], [...TERM, 'start', 'end'], PERIODS),
  defineRule('period', [], [...TERM, 'start', 'end'], PERIODS),
  defineRule('month', ['paid'], ['last', 'end', 'fee', 'monthly'], MONTHS),
  defineRule('month', ['end'], TERM, { ...MONTHS, ...AMBIGUOUS }),
  defineRule('startDate', ['start'], TERM),
  defineRule('startDate', ['last', 'renewal'], ['date']),
  defineRule('endDate', ['end'], [...TERM, 'paid']),
  defineRule('endDate', ['last', 'date'], TERM),
  defineRule('duration', ['valid'], TERM, AMOUNTS),
  defineRule('duration', ['valid'], TERM, { content: 'text' }),
  defineRule('endDate', ['valid'], TERM),
  defineRule('dueDate', ['due', 'date'], [...TERM, 'next', 'payment', 'renewal']),
  defineRule('dueDate', ['due'], ['fee', 'next', 'payment', 'renewal'], DATES),
  defineRule('dueDate', ['next'], ['date', 'due', 'fee', 'payment', 'renewal']),
  defineRule('dueDate', ['renewal'], ['date'], AMBIGUOUS),
  defineRule('startDate', ['renewed'], ['date', 'last']),
  defineRule('joinedOn', ['join', 'date']),
  defineRule('joinedOn', ['join'], [], DATES),
  defineRule('leftOn', ['leave'], ['date'], DATES),
  defineRule('leftOn', ['leave', 'date']),
  defineRule('pauses', ['pause']),
  defineRule('paidOn', ['paid', 'date'], ['fee', 'last']),
  defineRule('paidOn', ['payment', 'date'], ['fee', 'last']),
  defineRule('paidOn', ['fee', 'date'], ['deposit', 'last']),
  defineRule('paidOn', ['paid'], ['fee', 'last'], DATES),
  defineRule('paidOn', ['payment'], ['fee', 'last'], DATES),
  defineRule('joinedOn', ['date'], [], AMBIGUOUS),
  defineRule('plan', ['plan'], ['name', 'type', 'fee'], { content: 'text' }),
  defineRule('plan', ['plan'], ['name', 'type']),
  defineRule('duration', ['duration'], ['plan', 'number', 'total', 'monthly']),
  defineRule('status', ['status'], ['plan', 'fee', 'payment', 'paid', 'due'], PART),
  defineRule('status', ['active'], ['status'], PART),
  defineRule('mode', ['mode'], ['payment', 'paid', 'fee']),
  defineRule('mode', ['payment', 'type']),
  defineRule('lockerFee', ['locker'], [...MONEY, 'price', 'monthly']),
  defineRule('registrationFee', ['join', 'fee'], ['amount']),
  defineRule('deposit', ['security'], [...MONEY, 'deposit', 'paid', 'held']),
  defineRule('deposit', ['deposit'], ['amount', 'held'], AMBIGUOUS),
  defineRule('advance', ['advance', 'held'], ['amount']),
  defineRule('agreedPrice', ['agreed', 'price']),
  defineRule('planPrice', ['plan', 'price']),
  defineRule('discount', ['discount'], MONEY),
  defineRule('earlierDue', ['earlier', 'due'], [...MONEY, 'monthly']),
  defineRule('balance', ['due'], [...MONEY, 'payment']),
  defineRule('paid', ['last', 'paid'], MONEY, AMOUNTS),
  defineRule('paid', ['last', 'payment'], MONEY, AMOUNTS),
  defineRule('paid', ['paid'], [...MONEY, 'payment']),
  defineRule('paid', ['fee', 'deposit'], MONEY),
  defineRule('paid', ['payment'], ['amount']),
  defineRule('paid', ['instalment'], ['amount', 'paid'], { ...AMOUNTS, ...PART }),
  defineRule('paid', ['channel'], ['amount', 'paid', 'payment', 'mode'], { ...AMOUNTS, ...PART }),
  defineRule('paid', ['advance'], ['amount', 'paid', 'fee'], { ...PART, ...AMBIGUOUS }),
  defineRule('monthlyFee', ['monthly'], ['fee', 'amount', 'price'], AMOUNTS),
  defineRule('monthlyFee', ['monthly', 'fee'], ['amount']),
  defineRule('fee', ['fee'], [...MONEY, 'plan', 'seat', 'agreed']),
  defineRule('fee', ['amount'], [], AMBIGUOUS),
  defineRule('fee', ['amount'], ['total', 'plan']),
  defineRule('fee', ['price'], ['total', 'seat']),
  defineRule('fee', ['total'], ['payment']),
];

export interface HeadingMatch {
  field: RegisterField;
  /** Lower is better. */
  rank: number;
  isPart?: boolean;
  isAmbiguous?: boolean;
}

const getConcepts = cacheByText(listConcepts);

/** Understands `heading` by its words, in any order. Returns `null` when one of them is unknown. */
export function recognizeHeading(heading: string, content?: ContentKind): HeadingMatch | null {
  const concepts = getConcepts(heading);
  if (concepts.includes('unknown')) {
    if (parseMonthHeading(heading)) return { field: 'month', rank: 0, isPart: true };
    const isShift = content === 'mark' && findShiftLabel(heading) !== null;
    return isShift ? { field: 'shift', rank: RULES.length, isPart: true } : null;
  }
  if (concepts.length === 0) return null;
  const rank = RULES.findIndex(
    (rule) =>
      (!rule.content || rule.content === content) &&
      rule.required.every((concept) => concepts.includes(concept)) &&
      concepts.every(
        (concept) =>
          concept === 'student' ||
          rule.required.includes(concept) ||
          rule.optional.includes(concept),
      ),
  );
  const rule = RULES[rank];
  return rule ? { ...rule, rank } : null;
}

/** Reads `Oct`, `Fee Oct-26`, `Oct date` or `अक्टूबर 2026`. */
export const parseMonthHeading = cacheByText((heading) =>
  parseMonthCell(
    heading.replace(/\b(fees?|paid|payment|amount|amt|date)\b|राशि|तारीख|दिनांक|फ़?ीस|जमा/gi, ''),
  ),
);

const MONEY_OR_SEAT_CONCEPTS: readonly Concept[] = [
  'fee',
  'amount',
  'paid',
  'due',
  'deposit',
  'advance',
  'discount',
  'seat',
  'room',
  'shift',
  'time',
  'locker',
  'monthly',
  'status',
  'active',
];

const IDENTIFYING_CONCEPTS: readonly Concept[] = ['unrelated', 'id', 'number', 'mobile'];

/** Whether a column that no field uses can bear on money, dates or seats. */
export function isConsequentialColumn(heading: string, content: ContentKind | undefined): boolean {
  const concepts = getConcepts(heading);
  if (concepts.some((concept) => MONEY_OR_SEAT_CONCEPTS.includes(concept))) return true;
  if (findShiftLabel(heading) !== null) return true;
  const isIdentifier = concepts.some((concept) => IDENTIFYING_CONCEPTS.includes(concept));
  return content !== 'text' && content !== 'mark' && !isIdentifier;
}
