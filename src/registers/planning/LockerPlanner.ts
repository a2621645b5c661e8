import type { LibraryDraft, LibraryView, Mutation, MutationContext, Rejection } from '../../domain';
import type { RegisterRow } from '../reading/readRow';
import { getNameKey } from './grouping';

/** `4`, `L4` and `Locker L-04` have one key. */
function getLockerKey(label: string): string {
  return getNameKey(label).replace(/^(locker)?l?0*(?=\d)/, '');
}

/** Finds or creates the lockers that rows name, and gives them out on a draft. */
export class LockerPlanner {
  /** The mutations for the lockers that were given, in order. */
  readonly mutations: Mutation<'addLockers' | 'giveLocker'>[] = [];

  private readonly idsByKey: Map<string, string>;
  /** A new locker is saved only once a row that names it is ready. */
  private readonly unsavedAdditionsById = new Map<string, Mutation<'addLockers'>>();

  constructor(
    view: LibraryView,
    private readonly draft: LibraryDraft,
    private readonly context: MutationContext & { generateId: () => string },
  ) {
    const lockers = view.listRecords('lockers');
    this.idsByKey = new Map(lockers.map(({ id, label }) => [getLockerKey(label), id]));
  }

  /** Resolves with the id of the row's locker when it is free. */
  async findFreeLocker({
    locker: label,
    lockerPricePaise,
  }: RegisterRow): Promise<string | Rejection> {
    const knownId = this.idsByKey.get(getLockerKey(label));
    if (knownId) {
      const locker = await this.draft.readRecord('lockers', knownId);
      const studentId = locker && 'studentId' in locker ? locker.studentId : null;
      return studentId ? { code: 'lockerTaken', studentId, label } : knownId;
    }
    const id = this.context.generateId();
    const input = { lockers: [{ id, label }], pricePaise: lockerPricePaise };
    const outcome = await this.draft.applyMutation({ type: 'addLockers', input }, this.context);
    if (!outcome.isAccepted) return outcome.rejection;
    this.idsByKey.set(getLockerKey(label), id);
    this.unsavedAdditionsById.set(id, { type: 'addLockers', input });
    return id;
  }

  /** `lockerId` is free, and the student is new, so the mutator accepts it. */
  async giveLocker(lockerId: string, studentId: string): Promise<void> {
    const addition = this.unsavedAdditionsById.get(lockerId);
    const handover = { type: 'giveLocker', input: { lockerId, studentId } } as const;
    await this.draft.applyMutation(handover, this.context);
    this.mutations.push(...(addition ? [addition] : []), handover);
  }
}
