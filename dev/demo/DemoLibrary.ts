import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../functions/src/serverContext';
import {
  calculateEndDate,
  createLibraryCollectionQuery,
  getMonthPeriod,
  getPlanPricePaise,
  PLAN_DEFAULTS,
  toDate,
  toLocalDate,
  toShiftIds,
  type Enrolment,
  type ExpenseFields,
  type LibraryProfile,
  type LocalDate,
  type Mutation,
  type PaymentMode,
  type Permission,
  type Plan,
  type PlanFields,
  type Seat,
  type StudentFields,
} from '../../src/domain';
import type { AuthUser } from '../../src/services/interfaces';
import { addLibraryManager, runCallable, runMutation } from '../serverCalls';
import { createSeededRandom, type SeededRandom } from './random';
import { getSampleDetails } from './studentDetails';
import { drawAddress, drawStudentName } from './studentNames';

const HOUR_MS = 60 * 60 * 1000;
const HISTORY_MONTH_COUNT = 6;
const FIRST_MOBILE = 9_123_400_001;
const COMMON_MODES: PaymentMode[] = ['upi', 'upi', 'upi', 'upi', 'cash', 'cash', 'cash', 'bank'];

export interface Booking {
  plan: Plan;
  /** `null` on an unreserved plan. */
  seatLabel: string | null;
  shiftId: string | null;
  secondShiftId?: string;
  agreedPricePaise?: number;
  startDate: LocalDate;
  /** The share of the invoice that is paid at once, from 0 to 1. */
  paidShare: number;
  discountPaise?: number;
  mode?: PaymentMode;
  user?: AuthUser;
}

export interface DemoEnrolment extends Enrolment {
  studentId: string;
  duePaise: number;
}

interface ScheduledMutation {
  mutation: Mutation;
  user: AuthUser;
  createdAtMs: number;
}

/** Collects a library's history in any order, then sends it through the functions in time order. */
export class DemoLibrary {
  readonly libraryId = randomUUID();
  readonly today: LocalDate;
  readonly openedOn: LocalDate;
  readonly random: SeededRandom;
  hasStudentDetails = false;

  private readonly feeCollectors: AuthUser[];
  private readonly scheduledMutations: ScheduledMutation[] = [];
  private seats: Seat[] = [];
  private studentCount = 0;

  constructor(
    private readonly server: ServerContext,
    private readonly owner: AuthUser,
    seed: number,
  ) {
    this.today = toLocalDate(server.getNowMs());
    this.openedOn = getMonthPeriod(this.today, 1 - HISTORY_MONTH_COUNT).startDate;
    this.random = createSeededRandom(seed);
    this.feeCollectors = [owner];
  }

  async createLibrary(profile: Pick<LibraryProfile, 'name' | 'address'>, seatCount: number) {
    const { libraryId } = this;
    const server = this.getServerAt(this.getOpeningMs());
    await runCallable(server, this.owner, 'createLibrary', { libraryId, ...profile, seatCount });
    this.seats = await server.database.queryDocuments(
      createLibraryCollectionQuery(libraryId, 'seats'),
    );
  }

  async addManager(manager: AuthUser, permissions: Permission[]): Promise<void> {
    await addLibraryManager(this.server, this.owner, this.libraryId, manager, permissions);
    if (permissions.includes('fees')) this.feeCollectors.push(manager);
  }

  /** Schedules a mutation before all others. */
  scheduleSetup(mutation: Mutation): void {
    this.scheduledMutations.push({ mutation, user: this.owner, createdAtMs: this.getOpeningMs() });
  }

  /** Schedules a mutation at a random time on `date`. One dated after today is dropped. */
  scheduleMutation(date: LocalDate, mutation: Mutation, user = this.owner): void {
    if (date > this.today) return;
    const noonMs = toDate(date).getTime();
    const endMs = Math.min(noonMs + 8 * HOUR_MS, this.server.getNowMs());
    const startMs = Math.max(endMs - 12 * HOUR_MS, noonMs - 12 * HOUR_MS);
    const createdAtMs = this.random.drawInteger(startMs, endMs);
    this.scheduledMutations.push({ mutation, user, createdAtMs });
  }

  addShift(name: string, startTime: string, endTime: string): string {
    const id = randomUUID();
    this.scheduleSetup({ type: 'addShift', input: { id, name, startTime, endTime } });
    return id;
  }

  /** The default is a full-day plan of one month. */
  addPlan(fields: Partial<PlanFields> & Pick<PlanFields, 'name'>): Plan {
    const input = {
      id: randomUUID(),
      type: fields.shiftPricesPaise ? 'shift' : 'full_day',
      unitCount: 1,
      durationUnit: 'month',
      pricePaise: 0,
      shiftPricesPaise: {},
      registrationFeePaise: 0,
      ...fields,
    } as const;
    this.scheduleSetup({ type: 'addPlan', input });
    return { ...PLAN_DEFAULTS, ...input, isArchived: false, sequenceNumber: null };
  }

  getSeatId(label: string): string {
    const seat = this.seats.find((candidate) => candidate.label === label);
    if (!seat) throw new Error(`No seat has label ${label}`);
    return seat.id;
  }

  admitStudent(booking: Booking, fields: Partial<StudentFields> = {}): DemoEnrolment {
    const student = {
      id: randomUUID(),
      name: drawStudentName(this.random),
      mobile: String(FIRST_MOBILE + this.studentCount),
      altMobile: '',
      address: drawAddress(this.random),
      photoPath: null,
      ...fields,
    };
    if (this.hasStudentDetails)
      Object.assign(student, getSampleDetails(this.studentCount, student.name));
    this.studentCount += 1;
    const { duePaise, ...enrolment } = this.buildEnrolment(booking, true);
    const mutation: Mutation = { type: 'admitStudent', input: { student, ...enrolment } };
    this.scheduleMutation(booking.startDate, mutation, booking.user ?? this.drawFeeCollector());
    return { ...enrolment, studentId: student.id, duePaise };
  }

  renewMembership(studentId: string, booking: Booking): DemoEnrolment {
    const { duePaise, ...enrolment } = this.buildEnrolment(booking, false);
    const mutation: Mutation = { type: 'renewMembership', input: { studentId, ...enrolment } };
    this.scheduleMutation(booking.startDate, mutation, booking.user ?? this.drawFeeCollector());
    return { ...enrolment, studentId, duePaise };
  }

  collectDue(enrolment: DemoEnrolment, paidOn: LocalDate, user = this.drawFeeCollector()): void {
    const { studentId, invoice, duePaise } = enrolment;
    const allocations = [{ paymentId: randomUUID(), invoiceId: invoice.id, amountPaise: duePaise }];
    const mode = this.random.drawItem(COMMON_MODES);
    const input = { studentId, mode, paidOn, note: '', allocations };
    this.scheduleMutation(paidOn, { type: 'collectPayment', input }, user);
  }

  markStudentLeft(studentId: string, date: LocalDate): void {
    this.scheduleMutation(date, { type: 'markStudentLeft', input: { studentId, waivers: [] } });
  }

  addExpense(expense: ExpenseFields, user?: AuthUser): void {
    const input = { id: randomUUID(), ...expense };
    this.scheduleMutation(expense.date, { type: 'addExpense', input }, user);
  }

  async sendHistory(): Promise<void> {
    this.scheduledMutations.sort((first, second) => first.createdAtMs - second.createdAtMs);
    for (const { mutation, user, createdAtMs } of this.scheduledMutations) {
      await runMutation(this.getServerAt(createdAtMs), user, this.libraryId, mutation);
    }
  }

  private getOpeningMs(): number {
    return toDate(this.openedOn).getTime() - 6 * HOUR_MS;
  }

  private getServerAt(nowMs: number): ServerContext {
    return { ...this.server, getNowMs: () => nowMs };
  }

  private drawFeeCollector(): AuthUser {
    return this.random.drawItem(this.feeCollectors);
  }

  private buildEnrolment(booking: Booking, isFirstAdmission: boolean) {
    const { plan, shiftId, startDate, paidShare, discountPaise = 0 } = booking;
    const { seatLabel, secondShiftId = null, agreedPricePaise } = booking;
    const shiftIds = [shiftId, secondShiftId].flatMap(toShiftIds);
    const feePaise = agreedPricePaise ?? getPlanPricePaise(plan, shiftIds) ?? 0;
    const registrationFeePaise = isFirstAdmission ? plan.registrationFeePaise : 0;
    const totalPaise = feePaise + registrationFeePaise - discountPaise;
    // A part payment is a round figure.
    const amountPaise =
      paidShare === 1 ? totalPaise : Math.floor((totalPaise * paidShare) / 100_00) * 100_00;
    const mode = booking.mode ?? this.random.drawItem(COMMON_MODES);
    return {
      membership: {
        id: randomUUID(),
        planId: plan.id,
        seatId: seatLabel && this.getSeatId(seatLabel),
        shiftIds,
        startDate,
        endDate: calculateEndDate(startDate, plan),
      },
      ...(agreedPricePaise && {
        agreedPrice: { pricePaise: agreedPricePaise, expectedPaise: null },
      }),
      invoice: { id: randomUUID(), feePaise, registrationFeePaise, discountPaise },
      payment:
        amountPaise > 0
          ? { id: randomUUID(), amountPaise, mode, paidOn: startDate, note: '' }
          : null,
      duePaise: totalPaise - amountPaise,
    };
  }
}
