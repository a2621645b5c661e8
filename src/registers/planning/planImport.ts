import {
  hasIssuedReceipts,
  type LibraryView,
  type LocalDate,
  type Mutation,
  type Student,
} from '../../domain';
import { mapInBatches, type BatchOptions } from '../../eventLoop/mapInBatches';
import { getAnswer } from '../questions';
import type { RegisterEntry } from '../reading/readRegister';
import type { RegisterRow } from '../reading/readRow';
import { createStudentFinder, findNewerPeriod } from './existingStudents';
import {
  RowPlanner,
  type BaseRow,
  type PlanningContext,
  type ProblemRow,
  type ReadyRow,
} from './RowPlanner';
import { removeUnusedSetup, type UnknownGroups } from './setupMutations';

export type ExistingRow = BaseRow & {
  state: 'existing';
  student: Student;
  /** The library's end date, when the row's is later. */
  heldUntil?: LocalDate;
};

export type PlannedRow = ReadyRow | ProblemRow | ExistingRow | (BaseRow & { state: 'skipped' });

/** A row that the mutators have yet to check. */
type NewRow = BaseRow & { state: 'new'; row: RegisterRow };

export interface ImportPlan {
  /** In the register's order. */
  rows: PlannedRow[];
  unknownGroups: UnknownGroups;
  canSetReceiptNo: boolean;
  /** Everything that the ready rows need, in the order in which it must be saved. */
  mutations: Mutation[];
}

/** A named seat goes to its row before a free one is assigned; a renewal needs its student. */
function getPlanningPriority({ row }: NewRow): number {
  if (row.seat === '' && !row.isUnreserved) return row.status === 'renewal' ? 3 : 2;
  return row.status === 'renewal' ? 1 : 0;
}

function classifyEntry(
  view: LibraryView,
  entry: RegisterEntry,
  student: Student | undefined,
  { answers }: PlanningContext,
): PlannedRow | NewRow {
  const { row, problems, questionCodes } = entry;
  if (entry.isSkipped)
    return {
      state: 'skipped',
      entry,
      questionCodes: questionCodes.filter((code) => code === 'hiddenRow' || code === 'struckRow'),
    };
  if (!student) {
    if (problems.length > 0) return { state: 'problem', entry, questionCodes, problems };
    return { state: 'new', entry, questionCodes, row };
  }
  // A date that is years away was corrected in the earlier import, and is no newer period.
  const hasDistantDate = problems.some(({ code }) => code === 'distantDate');
  const datedRow = hasDistantDate ? { ...row, startDate: null, endDate: null } : row;
  const { heldUntil, renewal } = findNewerPeriod(view, student, datedRow) ?? {};
  if (!renewal) return { state: 'existing', entry, questionCodes: [], student, heldUntil };
  if (getAnswer(answers, 'newerPeriod') === 'leaveOut')
    return { state: 'existing', entry, questionCodes: ['newerPeriod'], student, heldUntil };

  const base = { entry, questionCodes: ['newerPeriod' as const, ...questionCodes] };
  if (problems.length > 0) return { state: 'problem', ...base, problems };
  return { state: 'new', ...base, row: renewal };
}

/** Computes what importing `entries` would save. It changes nothing. */
export async function planImport(
  view: LibraryView,
  entries: readonly RegisterEntry[],
  context: PlanningContext,
  batchOptions: BatchOptions = {},
): Promise<ImportPlan> {
  const findStudent = createStudentFinder(view, entries);
  const classifiedRows = await mapInBatches(
    entries,
    (entry) => classifyEntry(view, entry, findStudent(entry), context),
    { signal: batchOptions.signal },
  );
  const newRows = classifiedRows.filter((row) => row.state === 'new');

  const planner = new RowPlanner(
    view,
    newRows.map(({ row }) => row),
    context,
  );
  await planner.applySetup();
  newRows.sort((first, second) => getPlanningPriority(first) - getPlanningPriority(second));
  const checkedRows = await mapInBatches(
    newRows,
    (row) => planner.planRow(row, row.row),
    batchOptions,
  );
  const checkedRowsByEntry = new Map(checkedRows.map((row) => [row.entry, row]));
  const rows = classifiedRows.flatMap((row): PlannedRow | [] =>
    row.state === 'new' ? (checkedRowsByEntry.get(row.entry) ?? []) : row,
  );

  const rowMutations = rows.flatMap((row) => (row.state === 'ready' ? [row.mutation] : []));
  const mutations: Mutation[] = [
    ...removeUnusedSetup(
      planner.setupMutations,
      rowMutations.map(({ input }) => input.membership),
    ),
    ...rowMutations.filter(({ type }) => type === 'importStudent'),
    ...rowMutations.filter(({ type }) => type === 'importRenewal'),
    ...planner.lockers.mutations,
  ];

  const canSetReceiptNo =
    !hasIssuedReceipts(view.library) && view.listRecords('invoices').length === 0;
  const { firstReceiptNo } = context.choices;
  if (canSetReceiptNo && firstReceiptNo !== null && mutations.length > 0)
    mutations.unshift({ type: 'setFirstReceiptNo', input: { receiptNo: firstReceiptNo } });
  return { rows, unknownGroups: planner.unknownGroups, canSetReceiptNo, mutations };
}
