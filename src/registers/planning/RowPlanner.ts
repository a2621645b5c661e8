import {
  addDaysToDate,
  createRecordReader,
  findAgreedPricePaise,
  LibraryDraft,
  type LibraryView,
  type Mutation,
  type MutationContext,
  type Rejection,
} from '../../domain';
import type { RowProblem, RowReference } from '../problems';
import {
  createAsker,
  getAnswer,
  type Answers,
  type AskQuestion,
  type QuestionCode,
} from '../questions';
import type { RowPause } from '../reading/pauseCells';
import type { RegisterEntry } from '../reading/readRegister';
import type { RegisterRow } from '../reading/readRow';
import { createFreeSeatFinder } from './freeSeats';
import { LockerPlanner } from './LockerPlanner';
import { groupRowsByPlan, type PlanGroup } from './planGroups';
import {
  buildImportMutation,
  buildRowEnrolment,
  getRowPeriod,
  getSeatAssignedOn,
  isLeftRow,
  type ImportedEnrolment,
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
import { groupRowsByShift, listTargetShifts, type ShiftGroup } from './shiftGroups';

export interface BaseRow {
  entry: RegisterEntry;
  /** The questions whose answers decide what becomes of the row. */
  questionCodes: readonly QuestionCode[];
}

interface ReadyFields {
  mutation: RowMutation;
  /** `null` without a seat. */
  seatLabel: string | null;
  /** Empty for the full day. */
  shiftNames: string[];
  planName: string;
}

export type ReadyRow = BaseRow & ReadyFields & { state: 'ready' };

export type ProblemRow = BaseRow & { state: 'problem'; problems: RowProblem[] };

export type PlanningContext = RowContext & MutationContext & { answers: Answers };

/** Turns rows into mutations, and runs each on a draft so that the mutators validate it. */
export class RowPlanner {
  readonly unknownGroups: UnknownGroups;
  readonly setupMutations: SetupMutation[];
  readonly lockers: LockerPlanner;

  private readonly draft: LibraryDraft;
  /** The library with the seats, shifts and plans that the import adds. */
  private setupView: LibraryView;
  private readonly seatGroups: Map<RegisterRow, SeatGroup>;
  private readonly shiftGroups: Map<RegisterRow, ShiftGroup[]>;
  private readonly planGroups: Map<RegisterRow, PlanGroup>;
  private readonly setupFailuresById = new Map<string | null, RowProblem>();
  private readonly rowsByStudentId = new Map<string, RowReference>();
  private readonly closureIdsByKey = new Map<string, string>();
  private findFreeSeat?: Awaited<ReturnType<typeof createFreeSeatFinder>>;

  constructor(
    view: LibraryView,
    rows: readonly RegisterRow[],
    private readonly context: PlanningContext,
  ) {
    const { choices, answers, generateId } = context;
    this.draft = new LibraryDraft(view);
    this.setupView = view;
    this.lockers = new LockerPlanner(view, this.draft, context);

    const isBlankUnreserved = getAnswer(answers, 'missingSeat') === 'unreserved';
    this.seatGroups = groupRowsBySeat(view, rows, choices, generateId);
    this.shiftGroups = groupRowsByShift(view, rows, choices, generateId);
    this.planGroups = groupRowsByPlan(
      view,
      rows.filter((row) => !this.findUndecidedShift(row)),
      {
        getShiftIds: (row) => listTargetShifts(this.shiftGroups.get(row)).map(({ id }) => id),
        isUnreserved: (row) => row.isUnreserved || (row.seat === '' && isBlankUnreserved),
      },
      choices,
      generateId,
    );
    this.unknownGroups = {
      seats: listUnknownGroups(this.seatGroups.values()),
      shifts: listUnknownGroups([...new Set(this.shiftGroups.values())].flat()),
      plans: listUnknownGroups(this.planGroups.values()),
    };
    this.setupMutations = buildSetupMutations(this.unknownGroups);
  }

  /** Call it once, before `planRow`. */
  async applySetup(): Promise<void> {
    const view = this.setupView;
    for (const mutation of this.setupMutations) {
      const problem = await this.applyMutation(mutation);
      if (!problem) continue;
      for (const id of listCreatedIds(mutation)) this.setupFailuresById.set(id, problem);
    }
    this.setupView = view.withChanges(this.draft.listChanges());
    this.findFreeSeat = await createFreeSeatFinder(this.draft);
  }

  /** `row` is the row of `entry`, or the renewal that it stands for. */
  async planRow(base: BaseRow, row: RegisterRow): Promise<ReadyRow | ProblemRow> {
    const { entry } = base;
    const questionCodes = [...base.questionCodes];
    const result = await this.enrolRow(
      row,
      entry,
      createAsker(this.context.answers, questionCodes),
    );
    return 'code' in result
      ? { state: 'problem', entry, questionCodes, problems: [result] }
      : { state: 'ready', entry, questionCodes, ...result };
  }

  private findUndecidedShift(row: RegisterRow): ShiftGroup | undefined {
    return this.shiftGroups.get(row)?.find(({ target }) => target.kind === 'undecided');
  }

  /** A closure has one id on every student, also on one who started during it. */
  private getPauseId({ kind, endDate, reason }: RowPause): string {
    if (kind === 'pause') return this.context.generateId();
    const id = this.closureIdsByKey.get(endDate + reason) ?? this.context.generateId();
    this.closureIdsByKey.set(endDate + reason, id);
    return id;
  }

  private async enrolRow(
    row: RegisterRow,
    reference: RowReference,
    askQuestion: AskQuestion,
  ): Promise<ReadyFields | RowProblem> {
    const { today, choices, generateId } = this.context;
    const undecided = this.findUndecidedShift(row);
    if (undecided) return { code: 'undecidedShift', field: 'shift', text: undecided.text };
    if (row.seat === '' && !row.isUnreserved) askQuestion('missingSeat');
    const plan = this.planGroups.get(row)?.plan;
    if (!plan) return { code: 'noPlan', field: 'fee' };

    const shifts = listTargetShifts(this.shiftGroups.get(row));
    const shiftIds = shifts.map(({ id }) => id);
    const period = getRowPeriod(row, plan, shiftIds, choices.defaultStartDate);
    const claim = { id: generateId(), shiftIds, ...period };
    let seat = this.seatGroups.get(row)?.seat;
    if (!seat && !plan.isUnreserved) {
      // A left student holds no seat, so any seat is free for them.
      const heldFrom = isLeftRow(row) ? addDaysToDate(period.endDate, 1) : null;
      const seatAssignedOn = heldFrom ?? getSeatAssignedOn(period, today);
      seat = await this.findFreeSeat?.({ ...claim, seatAssignedOn });
      if (!seat) return { code: 'noFreeSeat', field: 'seat' };
    }
    const membership = { planId: plan.id, seatId: seat?.id ?? null, ...claim };
    for (const id of [membership.seatId, ...shiftIds, plan.id]) {
      const setupFailure = this.setupFailuresById.get(id);
      if (setupFailure) return setupFailure;
    }

    const pauses = row.pauses?.map((pause) => ({ ...pause, id: this.getPauseId(pause) }));
    const enrolment = buildRowEnrolment(
      { row, membership, pauses, plan, askQuestion },
      this.context,
    );
    if ('code' in enrolment) return enrolment;
    const mutation =
      row.status === 'renewal'
        ? await this.applyRenewal(row, enrolment)
        : await this.applyAdmission(row, enrolment, reference);
    if ('code' in mutation) return mutation;
    const shiftNames = shifts.map(({ name }) => name);
    return { mutation, seatLabel: seat?.label ?? null, shiftNames, planName: plan.name };
  }

  private async applyAdmission(
    row: RegisterRow,
    enrolment: ImportedEnrolment,
    reference: RowReference,
  ) {
    const hasLocker = row.locker !== '' && !isLeftRow(row);
    const locker = hasLocker ? await this.lockers.findFreeLocker(row) : null;
    if (locker && typeof locker !== 'string') return this.buildProblem(locker);
    const mutation = buildImportMutation(row, enrolment, this.context);
    const problem = await this.applyMutation(mutation);
    if (problem) return problem;
    const studentId = mutation.input.student.id;
    this.rowsByStudentId.set(studentId, reference);
    if (locker) await this.lockers.giveLocker(locker, studentId);
    return mutation;
  }

  private async applyRenewal(
    row: RegisterRow,
    enrolment: ImportedEnrolment,
  ): Promise<RowMutation | RowProblem> {
    const holders = await createRecordReader(this.draft).listStudentsByMobile(row.mobile);
    const student = holders.find(({ leftAt }) => leftAt === null);
    if (!student) return { code: 'renewalWithoutStudent', field: 'mobile' };
    const { agreedPrice, membership } = enrolment;
    const expectedPaise = findAgreedPricePaise(student.agreedPrice, membership);
    const input = {
      ...enrolment,
      ...(agreedPrice && { agreedPrice: { ...agreedPrice, expectedPaise } }),
      studentId: student.id,
    };
    const mutation = { type: 'importRenewal', input } as const;
    return (await this.applyMutation(mutation)) ?? mutation;
  }

  private async applyMutation(mutation: Mutation): Promise<RowProblem | null> {
    const outcome = await this.draft.applyMutation(mutation, this.context);
    return outcome.isAccepted ? null : this.buildProblem(outcome.rejection);
  }

  private async buildProblem(rejection: Rejection): Promise<RowProblem> {
    if (rejection.code === 'paymentAboveDue') return { code: 'paidAboveFee', field: 'paid' };
    if (rejection.code === 'futureDate') return { code: 'futureLeaving', field: 'leftOn' };
    const studentId = ('studentId' in rejection && rejection.studentId) || '';
    const otherRow = this.rowsByStudentId.get(studentId);
    const record = otherRow && (await this.draft.readRecord('students', studentId));
    const { setupView } = this;
    // A view for each of thousands of conflicts is costly, so it is built when it is described.
    const getView = () =>
      setupView.withChanges(record ? [{ collectionName: 'students', record }] : []);
    return {
      code: 'rejected',
      field: null,
      rejection,
      getView,
      today: this.context.today,
      otherRow,
    };
  }
}
