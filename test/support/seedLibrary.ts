import type { FakeAccount } from '../../dev/fakes/fakeServer';
import { addLibraryManager, runCallable, runMutation } from '../../dev/serverCalls';
import type { ServerContext } from '../../functions/src/serverContext';
import {
  addDaysToDate,
  createLibraryCollectionQuery,
  getLibraryPath,
  getMemberPath,
  isTombstone,
  toLocalDate,
  type CollectionName,
  type Library,
  type LocalDate,
  type Member,
  type Mutation,
  type MutationInput,
  type Permission,
  type RecordTypes,
  type StoredRecord,
} from '../../src/domain';
import { buildAdmission, buildPlan, buildRenewal, type AdmissionFixture } from './mutationBuilders';

/** `createFakeServer()` or `connectEmulatorServer()`. */
export interface SeedServer extends ServerContext {
  createAccount(fields: Partial<FakeAccount>): FakeAccount | Promise<FakeAccount>;
}

export interface SeedOptions {
  name?: string;
  seatCount?: number;
  /** By default a new, verified account. */
  owner?: FakeAccount;
  /** The default plan is a full day for 30 days at ₹800. `null` leaves the library without one. */
  plan?: Partial<MutationInput<'addPlan'>> | null;
  mutations?: Mutation[];
}

export interface RunOptions {
  user?: FakeAccount;
  localDate?: LocalDate;
}

type SeededAdmission = Partial<AdmissionFixture> & { seatLabel?: string };

/** A library on a server. Every change goes through the production functions, or throws. */
export class SeededLibrary {
  planId = '';

  private managerCount = 0;
  private seatIdsByLabel = new Map<string, string>();

  constructor(
    readonly server: SeedServer,
    readonly owner: FakeAccount,
    readonly libraryId: string,
  ) {}

  /** The server's date. */
  get today(): LocalDate {
    return toLocalDate(this.server.getNowMs());
  }

  async runMutations(mutations: Mutation[], { user = this.owner, localDate }: RunOptions = {}) {
    for (const mutation of mutations) {
      await runMutation(this.server, user, this.libraryId, mutation, localDate);
      if (mutation.type === 'addSeats' || mutation.type === 'editSeat') await this.loadSeats();
    }
  }

  async loadSeats(): Promise<void> {
    const seats = await this.listRecords('seats');
    this.seatIdsByLabel = new Map(seats.map(({ label, id }) => [label, id]));
  }

  getSeatId(label: string): string {
    const seatId = this.seatIdsByLabel.get(label);
    if (!seatId) throw new Error(`No seat has label ${label}`);
    return seatId;
  }

  /** The default plan on the seat labelled `seatLabel`, starting and paid today. */
  buildAdmission({ seatLabel = 'S1', ...fixture }: SeededAdmission = {}) {
    const { planId, today } = this;
    const seatId = this.getSeatId(seatLabel);
    return buildAdmission({ planId, seatId, startDate: today, paidOn: today, ...fixture });
  }

  /** `paymentId` is empty when nothing was paid. */
  async admitStudent(fixture?: SeededAdmission, options?: RunOptions) {
    const mutation = this.buildAdmission(fixture);
    await this.runMutations([mutation], options);
    const { student, membership, invoice, payment } = mutation.input;
    return {
      studentId: student.id,
      membershipId: membership.id,
      invoiceId: invoice.id,
      paymentId: payment?.id ?? '',
    };
  }

  /** The default period follows that of a default admission. */
  async renewMembership(studentId: string, { seatLabel = 'S1', ...fixture }: SeededAdmission = {}) {
    const { planId, today } = this;
    const defaults = { planId, startDate: addDaysToDate(today, 30), paidOn: today };
    const seatId = this.getSeatId(seatLabel);
    const mutation = buildRenewal({ studentId, seatId, ...defaults, ...fixture });
    await this.runMutations([mutation]);
    return { membershipId: mutation.input.membership.id, invoiceId: mutation.input.invoice.id };
  }

  /** Creates an account, invites it and accepts the invite. */
  async addManager(permissions: Permission[], fields: Partial<FakeAccount> = {}) {
    this.managerCount += 1;
    const displayName = this.managerCount === 1 ? 'Manager' : `Manager ${this.managerCount}`;
    const manager = await this.server.createAccount({ displayName, ...fields });
    await addLibraryManager(this.server, this.owner, this.libraryId, manager, permissions);
    return manager;
  }

  updatePermissions({ userId }: FakeAccount, permissions: Permission[]) {
    const request = { libraryId: this.libraryId, userId, permissions };
    return runCallable(this.server, this.owner, 'updateManager', request);
  }

  revokeManager({ userId }: FakeAccount) {
    const request = { libraryId: this.libraryId, userId };
    return runCallable(this.server, this.owner, 'revokeManager', request);
  }

  fetchLibrary() {
    return this.server.database.getDocument<Library>(getLibraryPath(this.libraryId));
  }

  fetchMember({ userId }: FakeAccount = this.owner) {
    return this.server.database.getDocument<Member>(getMemberPath(this.libraryId, userId));
  }

  /** The server's records, without tombstones. */
  async listRecords<Name extends CollectionName>(collectionName: Name) {
    const records = await this.server.database.queryDocuments<StoredRecord<Name>>(
      createLibraryCollectionQuery(this.libraryId, collectionName),
    );
    return records.filter((record): record is RecordTypes[Name] => !isTombstone(record));
  }
}

export async function seedLibrary(
  server: SeedServer,
  options: SeedOptions = {},
): Promise<SeededLibrary> {
  const { name = 'North Hall', seatCount = 5, plan = {}, mutations = [] } = options;
  const owner = options.owner ?? (await server.createAccount({}));
  const libraryId = server.generateId();
  const request = { libraryId, name, address: '12 Station Road', seatCount };
  await runCallable(server, owner, 'createLibrary', request);

  const library = new SeededLibrary(server, owner, libraryId);
  await library.loadSeats();
  if (plan) {
    const planMutation = buildPlan({ name: 'Monthly', ...plan });
    await library.runMutations([planMutation]);
    library.planId = planMutation.input.id;
  }
  await library.runMutations(mutations);
  return library;
}
