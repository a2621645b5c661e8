import { COLLECTION_NAMES, type RecordTypes } from './collections';
import type { Library, Member } from './library/library';
import type { ActivityEntry } from './mutations/protocol';
import { PLAN_DEFAULTS } from './plans/records';
import { toShiftIds } from './plans/shifts';
import { maskStudentFields } from './students/privacy/inputMasking';

interface DocumentTypes extends RecordTypes {
  libraries: Library;
  members: Member;
  mutations: ActivityEntry;
}

type AddDefaults<Document> = (stored: Document) => Document;

/** A default applies only where `stored` lacks the field. */
function fillFields<Document>(stored: Document, defaults: Partial<Document>): Document {
  return { ...defaults, ...stored };
}

/** Release 1.0 stored one `shiftId`, which was `null` for the full day. */
export function replaceShiftId<Holder extends object>(
  stored: Holder & { shiftId?: string | null },
): Holder {
  if (stored.shiftId === undefined) return stored;
  const { shiftId, ...otherFields } = stored;
  return { ...(otherFields as Holder), shiftIds: toShiftIds(shiftId) };
}

function replaceConflictShiftId(entry: ActivityEntry): ActivityEntry {
  const { rejection } = entry;
  return rejection?.code === 'seatConflict'
    ? { ...entry, rejection: replaceShiftId(rejection) }
    : entry;
}

/** Release 1.0, whose payments have no `groupId`, marked an imported one with this English note. */
const IMPORTED_PAYMENT_NOTE = 'Paid before the register was imported';

function replaceImportNote(payment: RecordTypes['payments']): RecordTypes['payments'] {
  return payment.groupId === undefined && payment.note === IMPORTED_PAYMENT_NOTE
    ? { ...payment, note: '', isImported: true }
    : payment;
}

const EMPTY_SEQUENCE_NUMBERS = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, 0]));

/**
 * Documents of an earlier release stay in Firestore as they are. The server, the phone's fetches
 * and the migration of its cache read them through this table. Each function must leave a document
 * of the present release unchanged.
 */
const DEFAULTS: { [Name in keyof DocumentTypes]?: AddDefaults<DocumentTypes[Name]> } = {
  // Release 1.0 accepted an Aadhaar number in the address.
  students: maskStudentFields,
  libraries: (library) => ({
    ...fillFields(library, { studentLanguage: 'en', graceDays: 0 }),
    collectionSequenceNumbers: { ...EMPTY_SEQUENCE_NUMBERS, ...library.collectionSequenceNumbers },
  }),
  plans: (plan) => fillFields(plan, PLAN_DEFAULTS),
  payments: replaceImportNote,
  memberships: replaceShiftId,
  mutations: replaceConflictShiftId,
};

/** `collectionId` is the last segment of the path of the document's collection. */
export function addStoredDefaults<Document>(collectionId: string, stored: Document): Document {
  const addDefaults = Reflect.get(DEFAULTS, collectionId) as AddDefaults<Document> | undefined;
  if (!addDefaults || !stored || 'isDeleted' in (stored as object)) return stored;
  return addDefaults(stored);
}
