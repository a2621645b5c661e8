import {
  COLLECTION_NAMES,
  executeMutation,
  isNameTaken,
  LibraryView,
  listRecordsBy,
  toDate,
  type Accepted,
  type CollectionName,
  type Enrolment,
  type Library,
  type LocalDate,
  type Member,
  type MutationInput,
  type MutationOutcome,
  type RecordChange,
  type RecordTypes,
  type Rejection,
} from '../../src/domain';
import {
  buildAdmission,
  buildMember,
  buildPlan,
  buildRenewal,
  buildSeats,
  buildShift,
  TEST_DATE,
  type AdmissionFixture,
  type EnrolmentFixture,
} from './mutationBuilders';

export * from './mutationBuilders';

export function buildLibrary(overrides: Partial<Library> = {}): Library {
  const owner = buildMember();
  const sequenceNumberEntries = COLLECTION_NAMES.map((collectionName) => [collectionName, 0]);
  return {
    id: owner.libraryId,
    ownerId: owner.userId,
    name: owner.libraryName,
    address: '12 Station Road',
    expiringDays: 5,
    graceDays: 0,
    studentLanguage: 'en',
    countryCode: '+91',
    upiId: '',
    createdAtMs: toDate('2027-01-01').getTime(),
    sequenceNumber: 0,
    collectionSequenceNumbers: Object.fromEntries(sequenceNumberEntries),
    nextReceiptNo: 1,
    staffNames: { owner: 'Owner', manager: 'Manager' },
    ...overrides,
  };
}

interface AnyMutation {
  type: string;
  input?: unknown;
}

interface ApplyOptions {
  member?: Member;
  today?: LocalDate;
  /** Leaves the changes as the phone shows them before a sync, with no receipt number. */
  isPending?: boolean;
}

/** `paymentId` is empty when nothing was paid. */
function getEnrolmentIds(studentId: string, { membership, invoice, payment }: Enrolment) {
  return {
    studentId,
    membershipId: membership.id,
    invoiceId: invoice.id,
    paymentId: payment?.id ?? '',
  };
}

/** A library in memory, which numbers accepted changes and receipts as the server does. */
export class LibraryFixture {
  /** The date of every mutation that names none. A test can advance it. */
  today = TEST_DATE;

  /** The default plan: a full day for 30 days at ₹800. */
  planId = '';

  private acceptedCount = 0;

  /** Each accepted mutation replaces `view`. */
  constructor(public view: LibraryView) {}

  async applyMutation(mutation: AnyMutation, options: ApplyOptions = {}): Promise<MutationOutcome> {
    const { member = buildMember(), today = this.today, isPending = false } = options;
    const createdAtMs = toDate(today).getTime() + this.acceptedCount;
    const outcome = await executeMutation(this.view, mutation, { member, today, createdAtMs });
    if (!outcome.isAccepted) return outcome;
    const library = { ...this.view.library, ...outcome.libraryChanges };
    this.acceptedCount += 1;
    if (isPending) this.view = this.view.withChanges(outcome.changes, library);
    else this.commitChanges(outcome.changes, library);
    return outcome;
  }

  /** Throws when the mutation is rejected. */
  async acceptMutation(mutation: AnyMutation, options?: ApplyOptions): Promise<Accepted> {
    const outcome = await this.applyMutation(mutation, options);
    if (outcome.isAccepted) return outcome;
    throw new Error(`${mutation.type} was rejected: ${JSON.stringify(outcome.rejection)}`);
  }

  /** Applies the mutation, and resolves with `null` when it is accepted. */
  async getRejection(mutation: AnyMutation, options?: ApplyOptions): Promise<Rejection | null> {
    const outcome = await this.applyMutation(mutation, options);
    return outcome.isAccepted ? null : outcome.rejection;
  }

  /** Throws when there is no such record. */
  getRecord<Name extends CollectionName>(collectionName: Name, id: string): RecordTypes[Name] {
    const record = this.view.getRecord(collectionName, id);
    if (!record) throw new Error(`${collectionName} has no record with id ${id}`);
    return record;
  }

  getSeatId(label: string): string {
    const [seat] = listRecordsBy(this.view, 'seats', 'label', label);
    if (!seat) throw new Error(`No seat has label ${label}`);
    return seat.id;
  }

  private getUnusedName(collectionName: 'plans' | 'shifts', name: string): string {
    const records = this.view.listRecords(collectionName);
    return isNameTaken(name, records) ? `${name} ${records.length + 1}` : name;
  }

  async addPlan(overrides?: Partial<MutationInput<'addPlan'>>): Promise<string> {
    const mutation = buildPlan({ name: this.getUnusedName('plans', 'Monthly'), ...overrides });
    await this.acceptMutation(mutation);
    return mutation.input.id;
  }

  async addShift(overrides?: Partial<MutationInput<'addShift'>>): Promise<string> {
    const mutation = buildShift({ name: this.getUnusedName('shifts', 'Morning'), ...overrides });
    await this.acceptMutation(mutation);
    return mutation.input.id;
  }

  /** Adds Morning (06:00–14:00), Evening (14:00–22:00) and a plan that prices both at ₹500. */
  async addShiftPlan() {
    const morningId = await this.addShift();
    const eveningId = await this.addShift({
      name: 'Evening',
      startTime: '14:00',
      endTime: '22:00',
    });
    const shiftPricesPaise = { [morningId]: 500_00, [eveningId]: 500_00 };
    const planId = await this.addPlan({
      name: 'Half day',
      type: 'shift',
      pricePaise: 0,
      shiftPricesPaise,
    });
    return { planId, morningId, eveningId };
  }

  /** The default plan on the seat labelled `seatLabel`, starting and paid on `today`. */
  buildAdmission({
    seatLabel = 'S1',
    ...fixture
  }: Partial<AdmissionFixture> & { seatLabel?: string } = {}) {
    const { planId, today } = this;
    const seatId = this.getSeatId(seatLabel);
    return buildAdmission({ planId, seatId, startDate: today, paidOn: today, ...fixture });
  }

  buildRenewal(
    studentId: string,
    { seatLabel = 'S1', ...fixture }: Partial<EnrolmentFixture> & { seatLabel?: string } = {},
  ) {
    const { planId, today } = this;
    const seatId = this.getSeatId(seatLabel);
    return buildRenewal({ studentId, planId, seatId, paidOn: today, ...fixture });
  }

  async admitStudent(
    fixture?: Parameters<LibraryFixture['buildAdmission']>[0],
    options?: ApplyOptions,
  ) {
    const mutation = this.buildAdmission(fixture);
    await this.acceptMutation(mutation, options);
    return getEnrolmentIds(mutation.input.student.id, mutation.input);
  }

  async renewMembership(
    studentId: string,
    fixture?: Parameters<LibraryFixture['buildRenewal']>[1],
    options?: ApplyOptions,
  ) {
    const mutation = this.buildRenewal(studentId, fixture);
    await this.acceptMutation(mutation, options);
    return getEnrolmentIds(studentId, mutation.input);
  }

  private commitChanges(changes: RecordChange[], library: Library): void {
    const sequenceNumber = library.sequenceNumber + 1;
    const collectionSequenceNumbers = { ...library.collectionSequenceNumbers };
    let { nextReceiptNo } = library;
    const committedChanges = changes.map(({ collectionName, record, isNew }) => {
      collectionSequenceNumbers[collectionName] = sequenceNumber;
      const receiptFields = collectionName === 'invoices' &&
        isNew && { receiptNo: nextReceiptNo++ };
      return {
        collectionName,
        record: { ...record, ...receiptFields, sequenceNumber },
      } as RecordChange;
    });
    this.view = this.view.withChanges(committedChanges, {
      ...library,
      sequenceNumber,
      collectionSequenceNumbers,
      nextReceiptNo,
    });
  }
}

/** A library with seats S1 to S`seatCount` and the default plan. */
export async function createLibraryFixture({
  seatCount = 5,
  ...overrides
}: Partial<Library> & { seatCount?: number } = {}): Promise<LibraryFixture> {
  const fixture = new LibraryFixture(new LibraryView(buildLibrary(overrides)));
  const labels = Array.from({ length: seatCount }, (_, index) => `S${index + 1}`);
  await fixture.acceptMutation(buildSeats(labels));
  fixture.planId = await fixture.addPlan();
  return fixture;
}
