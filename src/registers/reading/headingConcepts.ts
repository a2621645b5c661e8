import { buildWordIndex, splitWords } from './words';

/** The English, Hindi and Hinglish words of headings. No display label is read from here. */
const WORDS_BY_CONCEPT = {
  filler: `the of in s for rs inr rupees details detail info current allotted allocated assigned
    your you are which what select choose enter own self personal primary is ka ki ke kab का की के कब में रु रुपये गई गया हुई किया विवरण`,
  student: `student students stud member members candidate applicant customer user client aspirant
    vidyarthi chhatra chatra विद्यार्थी छात्र छात्रा स्टूडेंट सदस्य अभ्यर्थी`,
  number: 'no nos num number numbers नं नंबर संख्या सं क्रमांक',
  name: 'name names naam nam नाम',
  full: 'full पूरा',
  first: 'first given पहला प्रथम',
  middle: 'middle',
  last: 'last antim aakhri अंतिम आखिरी लास्ट',
  surname: 'surname उपनाम सरनेम',
  mobile: `mobile mob mo moblie phone ph tel telephone contact cell calling sampark
    मोबाइल मोबाईल मो फोन संपर्क दूरभाष`,
  whatsApp: 'whatsapp whats app wa व्हाट्सएप व्हाट्सऐप',
  second: 'other alt alternate alternative second secondary emergency 2 दूसरा अन्य वैकल्पिक',
  guardian: `guardian guardians father fathers f mother mothers parent parents husband pita papa
    पिता माता पति अभिभावक गार्जियन`,
  address: 'address addr pata residence पता निवास एड्रेस',
  locality: 'city village town district locality शहर गांव ग्राम जिला',
  permanent: 'permanent local present home स्थायी',
  exam: `exam exams examination course preparation preparing prep target goal pariksha taiyari
    परीक्षा तैयारी कोर्स एग्ज़ाम`,
  notes: 'note notes remark remarks comment comments tippani नोट नोट्स टिप्पणी रिमार्क',
  aadhaar: 'aadhaar aadhar adhar adhaar uid आधार',
  id: 'id identity आईडी पहचान',
  card: 'card कार्ड पत्र',
  proof: 'proof govt document प्रूफ',
  four: 'four 4 digits characters चार अंक अक्षर',
  type: 'type category प्रकार',
  seat: 'seat seats sheet desk table cabin chair cubicle सीट टेबल कुर्सी केबिन',
  room: 'room hall floor कमरा हॉल',
  shift: 'shift shifts slot slots batch session pali पाली शिफ्ट बैच',
  time: 'time timing timings hours samay समय टाइम टाइमिंग',
  plan: 'plan package membership subscription प्लान पैकेज मेंबरशिप सदस्यता योजना',
  duration: 'duration length period months days tenure avadhi अवधि महीने',
  valid: 'valid validity वैधता वैध वैलिडिटी',
  date: 'date dt dated on at tarikh tareekh tithi dinank तारीख तिथि दिनांक डेट',
  start: 'start starts starting started from begin shuru se शुरू शुरुआत आरंभ प्रारंभ से',
  end: `end ends ending to till until upto up out expiry expire expires expired expiration exp khatam
    samapti tak समाप्ति समाप्त खत्म तक एक्सपायरी`,
  renewal: 'renewal renew रिन्यू रिन्यूअल नवीनीकरण',
  renewed: 'renewed',
  next: 'next agli अगली अगला',
  join: `join joined joining admission adm admitted registration registered reg enrolment enrollment
    enrolled aane dakhila pravesh आने प्रवेश दाखिला एडमिशन जॉइनिंग ज्वाइनिंग पंजीकरण रजिस्ट्रेशन`,
  pause: 'pauses छुट्टियां',
  leave: 'left leaving leave exit छोड़ने छोड़ा',
  fee: 'fee fees rent charge charges shulk kiraya फीस शुल्क किराया',
  price: 'price rate cost कीमत दाम रेट',
  amount: 'amount amt money rashi rakam paisa राशि रकम',
  total: 'total net final payable kul कुल टोटल',
  monthly: 'monthly month per pm masik mahina मासिक महीना माह प्रति',
  agreed: 'agreed special तय',
  discount: 'discount disc concession chhut छूट डिस्काउंट',
  paid: 'paid received recd rcvd collected deposited submitted jama जमा प्राप्त',
  instalment: 'instalment',
  channel: 'cash online upi gpay phonepe paytm नकद नगद ऑनलाइन',
  payment: 'payment payments pay bhugtan भुगतान पेमेंट',
  due: `due dues balance bal pending remaining outstanding unpaid baki baaki bakaya shesh
    बाकी बकाया शेष देय बैलेंस`,
  earlier: 'earlier previous prev old past pichla purana पिछला पिछली पुराना पुरानी',
  deposit: 'deposit deposite डिपॉज़िट',
  security: 'security caution refundable सिक्योरिटी सुरक्षा जमानत अमानत धरोहर',
  advance: 'advance adv एडवांस अग्रिम',
  held: 'held रखा',
  locker: 'locker लॉकर लोकर',
  mode: 'mode method by via tarika तरीका माध्यम मोड',
  active: 'active चालू सक्रिय',
  status: 'status स्थिति स्टेटस',
  /** Marks numbers and dates that say nothing about money or membership. */
  unrelated: `sr sl sno serial roll age birth dob pin pincode receipt invoice class
    क्र क्रम उम्र आयु जन्म रसीद`,
};

export type Concept = keyof typeof WORDS_BY_CONCEPT | 'unknown';

const CONCEPTS_BY_WORD = buildWordIndex(WORDS_BY_CONCEPT);

const ABBREVIATIONS: [RegExp, string][] = [
  [/\bd\.? ?o\.? ?[ja]\b/gi, 'joining date'],
  [/\bd\.? ?o\.? ?e\b/gi, 'end date'],
  [/\bd\.? ?o\.? ?b\b/gi, 'birth date'],
  [/\b[sdwc]\/o\b/gi, 'guardian'],
  [/\bm\.? ?no\b/gi, 'mobile'],
  [
    /(\d(st|nd|rd|th)? ?|(first|second|third|पहली|दूसरी|तीसरी) )?(instal+ments?|kist|किस्त|किश्त)[ -]*\d?/gi,
    'instalment',
  ],
  [/\barrears?\b/gi, 'earlier due'],
];

const MAX_HEADING_LENGTH = 80;

/** A word that is not known can be two that are: `mobileno`. */
function listWordConcepts(word: string): Concept[] {
  const concept = CONCEPTS_BY_WORD.get(word);
  if (concept) return [concept];
  for (let length = 3; length < word.length - 1; length += 1) {
    const first = CONCEPTS_BY_WORD.get(word.slice(0, length));
    const second = first && CONCEPTS_BY_WORD.get(word.slice(length));
    if (second) return [first, second];
  }
  return word === '1' ? [] : ['unknown'];
}

/** What the words of `heading` mean. Unknown words in brackets, such as units, are left out. */
export function listConcepts(heading: string): Concept[] {
  if (heading.length > MAX_HEADING_LENGTH) return ['unknown'];
  const text = ABBREVIATIONS.reduce((result, [from, to]) => result.replace(from, to), heading);
  const concepts = text.split(/[()]/).flatMap((part, index) => {
    const partConcepts = splitWords(part).flatMap(listWordConcepts);
    return index % 2 === 0 ? partConcepts : partConcepts.filter((other) => other !== 'unknown');
  });
  return [...new Set(concepts)].filter((concept) => concept !== 'filler');
}
