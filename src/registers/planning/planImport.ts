import { hasIssuedReceipts, type LibraryView, type Mutation, type Student } from '../../domain';
import { mapInBatches, type BatchOptions } from '../../eventLoop/mapInBatches';
import type { RegisterEntry } from '../reading/readRegister';
import { createStudentFinder } from './existingStudents';
import { RowPlanner, type PlanningContext, type ProblemRow, type ReadyRow } from './RowPlanner';
import { removeUnusedSetup, type UnknownGroups } from './setupMutations';

export type PlannedRow =
  | ReadyRow
  | ProblemRow
  | { state: 'skipped'; entry: RegisterEntry }
  | { state: 'existing'; entry: RegisterEntry; student: Student };

export interface ImportPlan {
  /** In the register's order. */
  rows: PlannedRow[];
  unknownGroups: UnknownGroups;
  canSetReceiptNo: boolean;
  /** Everything that the ready rows need, in the order in which it must be saved. */
  mutations: Mutation[];
}

/** A named seat goes to its row before a free one is assigned; a renewal needs its student. */
function getPlanningPriority({ row }: RegisterEntry): number {
  if (row.seat === '') return row.status === 'renewal' ? 3 : 2;
  return row.status === 'renewal' ? 1 : 0;
}

function compareRowNumbers(first: PlannedRow, second: PlannedRow): number {
  return first.entry.rowNumber - second.entry.rowNumber;
}

/** Computes what importing `entries` would save. It changes nothing. */
export async function planImport(
  view: LibraryView,
  entries: readonly RegisterEntry[],
  context: PlanningContext,
  batchOptions: BatchOptions = {},
): Promise<ImportPlan> {
  const findStudent = createStudentFinder(view);
  const settledRows = await mapInBatches(
    entries,
    (entry): PlannedRow | null => {
      if (entry.isSkipped) return { state: 'skipped', entry };
      if (entry.problems.length > 0) return { state: 'problem', entry, problems: entry.problems };
      const student = findStudent(entry.row);
      return student ? { state: 'existing', entry, student } : null;
    },
    { signal: batchOptions.signal },
  );
  const newEntries = entries.filter((_entry, index) => settledRows[index] === null);

  const planner = new RowPlanner(
    view,
    newEntries.map(({ row }) => row),
    context,
  );
  await planner.applySetup();
  newEntries.sort((first, second) => getPlanningPriority(first) - getPlanningPriority(second));
  const newRows = await mapInBatches(newEntries, (entry) => planner.planRow(entry), batchOptions);

  const rows = [...settledRows.filter((row) => row !== null), ...newRows].sort(compareRowNumbers);
  const rowMutations = rows.flatMap((row) => (row.state === 'ready' ? [row.mutation] : []));
  const mutations: Mutation[] = [
    ...removeUnusedSetup(
      planner.setupMutations,
      rowMutations.map(({ input }) => input.membership),
    ),
    ...rowMutations.filter(({ type }) => type === 'importStudent'),
    ...rowMutations.filter(({ type }) => type === 'renewMembership'),
  ];

  const canSetReceiptNo =
    !hasIssuedReceipts(view.library) && view.listRecords('invoices').length === 0;
  const { firstReceiptNo } = context.choices;
  if (canSetReceiptNo && firstReceiptNo !== null && mutations.length > 0)
    mutations.unshift({ type: 'setFirstReceiptNo', input: { receiptNo: firstReceiptNo } });
  return { rows, unknownGroups: planner.unknownGroups, canSetReceiptNo, mutations };
}
