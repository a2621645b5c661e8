import {
  addDaysToDate,
  createRecordReader,
  FULL_DAY_LABEL,
  LibraryDraft,
  type LibraryView,
  type Mutation,
  type MutationContext,
  type Rejection,
} from '../../domain';
import { describeRejection } from '../../i18n';
import type { RegisterEntry } from '../reading/readRegister';
import type { RegisterRow, RowProblem } from '../reading/readRow';
import { createFreeSeatFinder } from './freeSeats';
import { groupRowsByPlan, type PlanGroup } from './planGroups';
import {
  buildImportMutation,
  buildRowEnrolment,
  getRowPeriod,
  getSeatAssignedOn,
  isLeftRow,
  type RowContext,
  type RowMutation,
} from './rowMutation';
import { groupRowsBySeat, type SeatGroup } from './seatGroups';
import {
  buildSetupMutations,
  listCreatedIds,
  listUnknownGroups,
  type SetupMutation,
  type UnknownGroups,
} from './setupMutations';
import { getTargetShift, groupRowsByShift, type ShiftGroup } from './shiftGroups';

export interface ReadyRow {
  state: 'ready';
  entry: RegisterEntry;
  mutation: RowMutation;
  seatLabel: string;
  shiftName: string;
  planName: string;
}

export interface ProblemRow {
  state: 'problem';
  entry: RegisterEntry;
  problems: RowProblem[];
}

export type PlanningContext = RowContext & MutationContext;

function buildProblemRow(
  entry: RegisterEntry,
  field: RowProblem['field'],
  reason: string,
): ProblemRow {
  return { state: 'problem', entry, problems: [{ field, reason }] };
}

/** Turns rows into mutations, and runs each on a draft so that the mutators validate it. */
export class RowPlanner {
  readonly unknownGroups: UnknownGroups;
  readonly setupMutations: SetupMutation[];

  private readonly draft: LibraryDraft;
  /** The library with the seats, shifts and plans that the import adds. */
  private setupView: LibraryView;
  private readonly seatGroups: Map<RegisterRow, SeatGroup>;
  private readonly shiftGroups: Map<RegisterRow, ShiftGroup>;
  private readonly planGroups: Map<RegisterRow, PlanGroup>;
  private readonly setupFailuresById = new Map<string | null, string>();
  private readonly rowNumbersByStudentId = new Map<string, number>();
  private findFreeSeat?: Awaited<ReturnType<typeof createFreeSeatFinder>>;

  constructor(
    view: LibraryView,
    rows: readonly RegisterRow[],
    private readonly context: PlanningContext,
  ) {
    const { choices, generateId } = context;
    this.draft = new LibraryDraft(view);
    this.setupView = view;

    this.seatGroups = groupRowsBySeat(view, rows, choices, generateId);
    this.shiftGroups = groupRowsByShift(view, rows, choices, generateId);
    this.planGroups = groupRowsByPlan(
      view,
      rows.filter((row) => this.shiftGroups.get(row)?.target.kind !== 'undecided'),
      (row) => getTargetShift(this.shiftGroups.get(row))?.id ?? null,
      choices,
      generateId,
    );
    this.unknownGroups = {
      seats: listUnknownGroups(this.seatGroups),
      shifts: listUnknownGroups(this.shiftGroups),
      plans: listUnknownGroups(this.planGroups),
    };
    this.setupMutations = buildSetupMutations(this.unknownGroups);
  }

  /** Call it once, before `planRow`. */
  async applySetup(): Promise<void> {
    for (const mutation of this.setupMutations) {
      const rejection = await this.applyMutation(mutation);
      this.setupView = this.setupView.withChanges(this.draft.listChanges());
      if (!rejection) continue;
      const reason = await this.describeRowRejection(rejection);
      for (const id of listCreatedIds(mutation)) this.setupFailuresById.set(id, reason);
    }
    this.findFreeSeat = await createFreeSeatFinder(this.draft);
  }

  async planRow(entry: RegisterEntry): Promise<ReadyRow | ProblemRow> {
    const { row } = entry;
    const { today, choices, generateId } = this.context;
    const shiftGroup = this.shiftGroups.get(row);
    if (shiftGroup?.target.kind === 'undecided')
      return buildProblemRow(entry, 'shift', `Choose the hours of “${row.shift}” under Summary.`);
    const plan = this.planGroups.get(row)?.plan;
    if (!plan)
      return buildProblemRow(entry, 'fee', 'The fee is missing. Choose a plan under Summary.');

    const shift = getTargetShift(shiftGroup);
    const period = getRowPeriod(row, plan, choices.defaultStartDate);
    const claim = { id: generateId(), shiftIds: shift ? [shift.id] : [], ...period };
    // A left student holds no seat, so any seat is free for them.
    const heldFrom = isLeftRow(row) ? addDaysToDate(period.endDate, 1) : null;
    const seatAssignedOn = heldFrom ?? getSeatAssignedOn(period, today);
    const seat =
      this.seatGroups.get(row)?.seat ?? (await this.findFreeSeat?.({ ...claim, seatAssignedOn }));
    if (!seat)
      return buildProblemRow(
        entry,
        'seat',
        'The seat is missing, and none is free. Type a new seat.',
      );

    for (const id of [seat.id, ...claim.shiftIds, plan.id]) {
      const setupFailure = this.setupFailuresById.get(id);
      if (setupFailure) return buildProblemRow(entry, null, setupFailure);
    }

    const membership = { ...claim, planId: plan.id, seatId: seat.id };
    const enrolment = buildRowEnrolment(row, membership, plan, this.context);
    if ('reason' in enrolment) return buildProblemRow(entry, 'fee', enrolment.reason);

    let mutation: RowMutation;
    if (row.status === 'renewal') {
      const holders = await createRecordReader(this.draft).listStudentsByMobile(row.mobile);
      const studentId = holders.find((student) => student.leftAt === null)?.id;
      if (!studentId)
        return buildProblemRow(
          entry,
          'mobile',
          'This is a renewal, and the student’s own row is not ready.',
        );
      mutation = { type: 'renewMembership', input: { ...enrolment, studentId } };
    } else {
      mutation = buildImportMutation(row, enrolment, this.context);
    }
    const rejection = await this.applyMutation(mutation);
    if (rejection) return buildProblemRow(entry, null, await this.describeRowRejection(rejection));

    if (mutation.type === 'importStudent')
      this.rowNumbersByStudentId.set(mutation.input.student.id, entry.rowNumber);
    const shiftName = shift?.name ?? FULL_DAY_LABEL;
    return {
      state: 'ready',
      entry,
      mutation,
      seatLabel: seat.label,
      shiftName,
      planName: plan.name,
    };
  }

  private async applyMutation(mutation: Mutation): Promise<Rejection | null> {
    const outcome = await this.draft.applyMutation(mutation, this.context);
    return outcome.isAccepted ? null : outcome.rejection;
  }

  /** A view with the student whom `rejection` names, who can be one that the import adds. */
  private async buildNamingView(rejection: Rejection): Promise<LibraryView> {
    const studentId = 'studentId' in rejection ? rejection.studentId : undefined;
    if (!studentId || this.setupView.getLedger(studentId)) return this.setupView;
    const record = await this.draft.readRecord('students', studentId);
    return this.setupView.withChanges(record ? [{ collectionName: 'students', record }] : []);
  }

  private async describeRowRejection(rejection: Rejection): Promise<string> {
    if (rejection.code === 'paymentAboveDue') return 'The paid amount is more than the fee.';
    if (rejection.code === 'futureDate') return 'The date of leaving is after today.';
    const text = describeRejection(
      rejection,
      await this.buildNamingView(rejection),
      this.context.today,
    );
    const rowNumber =
      'studentId' in rejection && this.rowNumbersByStudentId.get(rejection.studentId);
    return rowNumber ? `${text} See row ${rowNumber}.` : text;
  }
}
