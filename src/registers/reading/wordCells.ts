import type { IdType, PaymentMode } from '../../domain';
import { listShiftHours } from './valueCells';
import { buildWordIndex, cacheByText, foldText, splitWords } from './words';

/** `Fee due` and `बाकी है` are read as `due` and `बाकी`. */
const FILLER_WORDS = /^(fees?|payment|membership|फीस) | (hai|है)$/g;

function createWordParser<Meaning extends string>(wordsByMeaning: Record<Meaning, string>) {
  const meaningsByWord = buildWordIndex(wordsByMeaning);
  return cacheByText((text) => {
    const phrase = foldText(text).replace(/[_-]/g, ' ').replace(FILLER_WORDS, '');
    return meaningsByWord.get(phrase) ?? null;
  });
}

/** Reads a cell of several values, such as `Cash+UPI`. Returns `null` when one is unknown. */
function createListParser<Meaning>(parseWord: (text: string) => Meaning | null) {
  return cacheByText((text): readonly Meaning[] | null => {
    const meanings = text.split(/[+/,&]| and | और /i).map(parseWord);
    return meanings.every((meaning) => meaning !== null) ? [...new Set(meanings)] : null;
  });
}

const PAYMENT_WORDS = {
  paid: 'paid fully_paid full_paid paid_in_full done clear cleared no_dues received jama जमा पूरा_जमा',
  unpaid: 'unpaid not_paid due dues pending overdue defaulter baki baaki बाकी बकाया',
  partial: 'partial partially_paid partly_paid partial_paid part_paid half half_paid आंशिक आधा',
};

export type PaymentWord = keyof typeof PAYMENT_WORDS;

/** Reads a cell that says in words or by a mark whether the fee was paid. */
export const parsePaymentWord = createWordParser({
  ...PAYMENT_WORDS,
  paid: `${PAYMENT_WORDS.paid} yes y true full ok p ✓ ✔ ✔️ ✅ √ haan हाँ`,
  unpaid: `${PAYMENT_WORDS.unpaid} no n false x ✗ ✘ × ❌ nahi नहीं`,
});

/** Reads a tick, a cross, or a word or digit for one. */
export function parseMark(text: string): 'yes' | 'no' | 'none' {
  const word = parsePaymentWord(text);
  if (word === 'paid' || text === '1') return 'yes';
  return word === 'unpaid' || text === '0' ? 'no' : 'none';
}

/** `renewal` is a later membership of the student in another row. */
export const parseStatusCell = createListParser(
  createWordParser({
    ...PAYMENT_WORDS,
    enrolled: `active regular current ongoing running continue continuing present new old renewed
      expiring expiring_soon due_soon chalu चालू सक्रिय नियमित जारी नया जल्द_खत्म`,
    expired: 'expired lapsed khatam खत्म समाप्त',
    left: `left inactive in_active not_active discontinued closed dropped dropout cancelled quit exited
      ex former alumni रद्द पूर्व chhod_diya chod_diya छोड़_दिया छोड़_दी छोड़_गया छोड़_गई
      छोड़_चुके छोड़ा बंद निष्क्रिय`,
    erased: 'erased मिटाया_गया',
    renewal: 'renewal रिन्यू रिन्यूअल',
  }),
);

export const parseModeCell = createListParser(
  createWordParser<PaymentMode>({
    cash: 'cash offline nakad nagad नकद नगद कैश',
    upi: `upi online gpay g_pay google_pay googlepay phonepe phone_pe phonepay phone_pay paytm bhim qr
      ऑनलाइन यूपीआई`,
    card: 'card debit_card credit_card कार्ड',
    bank: 'bank bank_transfer net_banking netbanking neft imps rtgs cheque बैंक चेक',
    other: 'other अन्य',
  }),
);

export const parseIdTypeCell = createWordParser<IdType>({
  aadhaar: 'aadhaar aadhar adhar aadhaar_card aadhar_card आधार आधार_कार्ड',
  pan: 'pan pan_card पैन पैन_कार्ड',
  voterId: 'voter voter_id voter_card वोटर_आईडी वोटर_id वोटर_कार्ड',
  licence: 'dl licence license driving_licence driving_license ड्राइविंग_लाइसेंस',
  collegeId: 'college_id student_id school_id कॉलेज_आईडी कॉलेज_id',
  other: 'other अन्य',
});

const parseAbsenceWord = createWordParser({
  noSeat: `unallocated unassigned unreserved unallotted unfixed 0 nil tbd pending floating float
    flexible flexi general open any waiting अनारक्षित`,
  noStudent: 'vacant empty free available khali खाली रिक्त',
});

const NEGATION = /^\D*(\b(no|not|without)\b|नहीं|बिना)\D*$/;

/** Whether a seat or locker cell says that the student has none. */
export const isNoneWord = cacheByText(
  (text) => parseAbsenceWord(text) === 'noSeat' || NEGATION.test(foldText(text)),
);

export function isVacancyWord(text: string): boolean {
  return parseAbsenceWord(text) === 'noStudent';
}

const SHIFT_WORDS = buildWordIndex({
  morning: 'morning morn mor subah सुबह प्रातः प्रातःकाल प्रातःकालीन मॉर्निंग',
  afternoon: 'afternoon noon dopahar दोपहर',
  evening: 'evening eve sham shaam शाम सायं सायंकाल सायंकालीन संध्या इवनिंग',
  night: 'night raat रात रात्रि रात्रिकालीन नाइट',
  fullDay: 'full fullday fulltime whole all pura poora पूरा पूरे फुल पूर्णकालिक',
  shift: 'shift batch slot pali शिफ्ट पाली बैच',
  filler: 'day time din students student list ki दिन डे समय टाइम की विद्यार्थी छात्र',
});

/** One key for the spellings and translations of a shift: `MORNING SHIFT` and `सुबह` are `morning`. */
export const getShiftKey = cacheByText((name): string => {
  if (/^24 ?(hours?|hrs?|[x*/]7|घंटे)$/.test(foldText(name))) return 'fullDay';
  const words = splitWords(name).map((word) => SHIFT_WORDS.get(word) ?? word);
  const ownWords = words.filter((word) => word !== 'shift' && word !== 'filler');
  return ownWords.length > 0 ? ownWords.join('') : foldText(name);
});

const MAX_LABEL_WORD_COUNT = 8;

/** The shift that a sheet's name or a heading between rows names, as a cell would hold it. */
export function findShiftLabel(text: string): string | null {
  const words = splitWords(text);
  const meanings = words.map((word) => SHIFT_WORDS.get(word));
  const nameIndex = meanings.findIndex((word) => word && word !== 'shift' && word !== 'filler');
  const name = words[nameIndex];
  const hours = listShiftHours(text);
  const hasShiftWord = meanings.includes('shift');
  const hasOtherWords = words.some(
    (word, index) => !meanings[index] && !/^(\d+|am|pm|to|से)$/.test(word),
  );
  if (hasOtherWords && !hasShiftWord) return null;
  if (name === undefined) {
    const isShift = (hasShiftWord && words.length > 1) || hours.length > 0;
    return isShift && words.length <= MAX_LABEL_WORD_COUNT ? text.trim() : null;
  }
  // "All students" names no shift.
  if (name === 'all' && !words.includes('day')) return null;
  const label = meanings[nameIndex] === 'fullDay' ? 'full day' : name;
  const hoursText = hours.map(({ startTime, endTime }) => ` ${startTime}-${endTime}`).join('');
  return label.charAt(0).toUpperCase() + label.slice(1) + hoursText;
}

/** Whether a sheet's name or a heading between rows says that its students have left. */
export const isLeftLabel = cacheByText((text): boolean => {
  const words = splitWords(text).filter((word) => SHIFT_WORDS.get(word) !== 'filler');
  return parseStatusCell(words.join(' '))?.[0] === 'left';
});
