import {
  parseMutationInput,
  type LocalDate,
  type Member,
  type Mutation,
  type MutationEnvelope,
} from '../../src/domain';
import type { Effect } from './effects';

export interface Save {
  mutation: Mutation;
  phoneIndex: number;
  /** What the mutation does to the view from which the user made it. */
  preview?: { effect: Effect; member: Member; today: LocalDate };
  /** The app told the user that it was saved. */
  isConfirmed: boolean;
  /** The phone's own mutator refused it, so it must never reach the server. */
  isRefused: boolean;
  wasRejected: boolean;
  discardState: 'none' | 'requested' | 'confirmed';
  corrections: Save[];
  commitCount: number;
  /** The server's number for the last commit, or 0. */
  sequenceNumber: number;
}

/** The queue stores and sends a valid input as its schema parses it. */
function getSaveKey({ type, input }: { type: string; input?: unknown }): string {
  return JSON.stringify([type, parseMutationInput({ type, input }) ?? input]);
}

/** What the users did and what the server committed. Each save has a distinct input. */
export class SaveLedger {
  readonly savesByKey = new Map<string, Save>();
  readonly receiptNumbersByInvoiceId = new Map<string, number>();

  private readonly savesByMutationId = new Map<string, Save>();
  private readonly envelopesByMutationId = new Map<string, MutationEnvelope>();

  /** Returns `null` for an input that was used before. */
  addSave(mutation: Mutation, phoneIndex: number): Save | null {
    const key = getSaveKey(mutation);
    if (this.savesByKey.has(key)) return null;
    const save: Save = {
      mutation,
      phoneIndex,
      isConfirmed: false,
      isRefused: false,
      wasRejected: false,
      discardState: 'none',
      corrections: [],
      commitCount: 0,
      sequenceNumber: 0,
    };
    this.savesByKey.set(key, save);
    return save;
  }

  /** For an entry that has been sent. */
  getSave({ mutationId }: { mutationId: string }): Save {
    const save = this.savesByMutationId.get(mutationId);
    if (!save) throw new Error(`No phone sent mutationId ${mutationId}`);
    return save;
  }

  findEnvelope({ mutationId }: { mutationId: string }): MutationEnvelope | undefined {
    return this.envelopesByMutationId.get(mutationId);
  }

  /** An erasure changes an entry's input, so its resend is known only by the entry that it replaces. */
  recordSend(envelope: MutationEnvelope, findReplacedMutationId: () => string): void {
    if (this.savesByMutationId.has(envelope.mutationId)) return;
    const save =
      this.savesByKey.get(getSaveKey(envelope)) ??
      this.getSave({ mutationId: findReplacedMutationId() });
    this.savesByMutationId.set(envelope.mutationId, save);
    this.envelopesByMutationId.set(envelope.mutationId, envelope);
  }

  recordWrite(path: string, document): void {
    if (path.includes('/invoices/') && document.receiptNo) {
      this.receiptNumbersByInvoiceId.set(document.id, document.receiptNo);
    }
    const save = path.includes('/mutations/') && this.savesByMutationId.get(document.mutationId);
    if (!save || !document.isAccepted) return;
    save.commitCount += 1;
    save.sequenceNumber = document.sequenceNumber;
  }
}
