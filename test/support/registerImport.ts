import { randomUUID } from 'node:crypto';

import {
  getOptionalDetails,
  compareText,
  isUnreleased,
  LibraryView,
  type Membership,
  listStudentSummaries,
} from '../../src/domain';
import { getHeldBalances } from '../../src/domain/heldMoney';
import { findStudentLocker } from '../../src/domain/lockers';
import { createImportChoices } from '../../src/registers/planning/importChoices';
import { previewImport } from '../../src/registers/previewImport';
import { previewRegisterFile } from '../../src/registers/previewRegisterFile';
import type { ReadingChoices } from '../../src/registers/reading/readRegister';
import { readRegisterFile } from '../../src/registers/reading/readRegisterFile';
import { getShiftName } from '../../src/i18n';
import { buildLibrary, buildMember, LibraryFixture } from './libraryFixture';

/** A CSV file from lines of text, or a workbook from bytes. */
export function buildRegisterFile(content: string[] | Uint8Array, fileName?: string) {
  const isText = Array.isArray(content);
  const bytes = isText ? new TextEncoder().encode(content.join('\n')) : content;
  return {
    fileName: fileName ?? (isText ? 'register.csv' : 'register.xlsx'),
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
}

export function previewContent(content: string[] | Uint8Array, fileName?: string) {
  return previewRegisterFile(buildRegisterFile(content, fileName), '2027-01-10');
}

/** A library with no seat, shift or plan. */
export function createEmptyLibrary(): LibraryFixture {
  return new LibraryFixture(new LibraryView(buildLibrary()));
}

export async function previewRegister(
  library: LibraryFixture,
  content: string[] | Uint8Array,
  { choices = {}, ...readingChoices }: ReadingChoices & { choices?: object } = {},
) {
  const result = await readRegisterFile(buildRegisterFile(content));
  if (!result.isRead) throw new Error(`readRegisterFile gave ${result.failure.code}`);
  return previewImport(library.view, result.register, readingChoices, {
    today: library.today,
    choices: { ...createImportChoices(library.today), ...choices },
    member: buildMember(),
    createdAtMs: 0,
    generateId: randomUUID,
  });
}

export async function planRegister(...parameters: Parameters<typeof previewRegister>) {
  return (await previewRegister(...parameters)).plan;
}

/** Throws when the library rejects a mutation that the plan holds. */
export async function importRegister(
  library: LibraryFixture,
  content: string[] | Uint8Array,
  {
    isPending = false,
    ...options
  }: Parameters<typeof planRegister>[2] & { isPending?: boolean } = {},
) {
  const plan = await planRegister(library, content, options);
  for (const mutation of plan.mutations) await library.acceptMutation(mutation, { isPending });
  return plan;
}

/** The pauses of `current` and of its renewals, without their ids. */
function listCurrentPauses(view: LibraryView, current: Membership | null) {
  if (!current) return [];
  return view
    .listStudentRecords('memberships', current.studentId)
    .filter(
      (other) => other === current || (isUnreleased(other) && other.startDate > current.endDate),
    )
    .flatMap(({ pauses = [] }) => pauses.map(({ id: _id, ...pause }) => pause))
    .sort((first, second) =>
      compareText(first.startDate + first.kind, second.startDate + second.kind),
    );
}

/** What the Students tab shows of each student, without ids and in a fixed order. */
export function listStudentFacts({ view, today }: LibraryFixture) {
  return listStudentSummaries(view, today)
    .map(({ student, status, seatLabel, currentMembership, latestMembership, duePaise }) => ({
      name: student.name,
      mobile: student.mobile,
      status,
      seatLabel,
      shiftNames: currentMembership?.shiftIds.map((id) => getShiftName(view, id)).sort(),
      startDate: currentMembership?.startDate,
      endDate: latestMembership?.endDate,
      pauses: listCurrentPauses(view, currentMembership),
      duePaise,
      joinedOn: student.joinedOn,
      leftAt: student.leftAt,
      isErased: student.isErased,
      altMobile: student.altMobile,
      address: student.address,
      ...getOptionalDetails(student),
      ...getHeldBalances(view.listStudentRecords('payments', student.id)),
      isUnreserved: currentMembership?.seatId === null,
      agreedPricePaise: student.agreedPrice?.pricePaise,
      lockerLabel: findStudentLocker(view, student.id)?.label,
      lockerPricePaise: findStudentLocker(view, student.id)?.pricePaise,
    }))
    .sort((first, second) => (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1));
}
