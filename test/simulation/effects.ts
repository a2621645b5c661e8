import {
  canReadCollection,
  DAY_MS,
  executeMutation,
  isTombstone,
  type MutationContext,
  type RecordSource,
} from '../../src/domain';

/** What one mutation does to the records of `source`. */
export interface Effect {
  /** By `collection/id`: the kind of change, and how far each amount moved. */
  changesByPath: Record<string, string>;
  /** For each invoice that returns money: how much, and the payments that it held before. */
  returns: { invoiceId: string; amountPaise: number; paymentsById: Record<string, number> }[];
}

/**
 * These may write other records than on the phone, while they move no amount. An erasure must also
 * reach the notes that its phone never saw, and a late reminder yields to a newer one.
 */
const OPEN_ENDED_TYPES = ['eraseStudent', 'recordReminder'];

/** An admission closes, and a deletion removes, a student's enquiry that the phone never saw. */
function isEnquirySideEffect(type: string, path: string): boolean {
  return path.startsWith('enquiries/') && !type.includes('Enquiry');
}

/** The amounts of a record: its money, and the days of a membership or invoice. */
function getAmounts(record): Record<string, number> {
  if (!record || isTombstone(record)) return {};
  const amounts = Object.fromEntries(
    Object.entries(record).filter(
      ([field, value]) => field.endsWith('Paise') && typeof value === 'number',
    ),
  );
  if (!record.startDate || !record.endDate) return amounts;
  const dayCount = (Date.parse(record.endDate) - Date.parse(record.startDate)) / DAY_MS + 1;
  return { ...amounts, dayCount };
}

function describeChange(previous, record): string {
  const [before, after] = [getAmounts(previous), getAmounts(record)];
  const deltas = Object.keys({ ...before, ...after })
    .sort()
    .map((field) => [field, (after[field] ?? 0) - (before[field] ?? 0)])
    .filter(([, delta]) => delta !== 0);
  const kind = isTombstone(record) ? 'deleted' : previous ? 'updated' : 'created';
  return [kind, ...deltas.flat()].join(' ');
}

async function getHeldPayments(source: RecordSource, invoice): Promise<Record<string, number>> {
  const filter = { field: 'studentId', value: invoice.studentId } as const;
  const payments = (await source.queryRecords('payments', filter)).filter(
    ({ invoiceId, kind, voidReason }) =>
      invoiceId === invoice.id && kind === 'payment' && voidReason === null,
  );
  return Object.fromEntries(payments.map(({ id, amountPaise }) => [id, amountPaise]));
}

/** Resolves with `null` for a rejected mutation. It changes nothing. */
export async function computeEffect(
  source: RecordSource,
  mutation: { type: string; input?: unknown },
  mutationContext: MutationContext,
): Promise<Effect | null> {
  const outcome = await executeMutation(source, mutation, mutationContext);
  if (!outcome.isAccepted) return null;
  const effect: Effect = { changesByPath: {}, returns: [] };
  for (const { collectionName, record } of outcome.changes) {
    const previous = await source.readRecord(collectionName, record.id);
    // The rounds of a month merge into one record, whichever phone's round creates it.
    effect.changesByPath[`${collectionName}/${record.id}`] =
      collectionName === 'attendance' ? 'merged' : describeChange(previous, record);
    if (collectionName === 'invoices' && record.paidPaise < previous?.paidPaise) {
      effect.returns.push({
        invoiceId: record.id,
        amountPaise: previous.paidPaise - record.paidPaise,
        paymentsById: await getHeldPayments(source, previous),
      });
    }
  }
  return effect;
}

/**
 * An accepted entry changes the same records, by the same amounts, as it did on its phone, and
 * returns money only from payments that the phone showed. `member` is the user as the phone knew
 * them: the collections that they could not read are not compared.
 */
export function compareEffects(type: string, member, onPhone: Effect, onServer: Effect): string[] {
  const violations = Object.keys({ ...onPhone.changesByPath, ...onServer.changesByPath })
    .filter((path) => canReadCollection(member, path.split('/')[0]))
    .filter((path) => !isEnquirySideEffect(type, path))
    .filter((path) => onPhone.changesByPath[path] !== onServer.changesByPath[path])
    .filter((path) => {
      const change = onPhone.changesByPath[path] ?? onServer.changesByPath[path];
      return !OPEN_ENDED_TYPES.includes(type) || change !== 'updated';
    })
    .map((path) => {
      const [seen, actual] = [onPhone, onServer].map((effect) => effect.changesByPath[path]);
      return `changedEffect: ${type} ${path}, phone: ${seen ?? 'none'}, server: ${actual ?? 'none'}`;
    });
  for (const { invoiceId, amountPaise, paymentsById } of onPhone.returns) {
    const actual = onServer.returns.find((other) => other.invoiceId === invoiceId);
    const sharedPaise = Object.keys(paymentsById).reduce(
      (sum, paymentId) => sum + (actual?.paymentsById[paymentId] ?? 0),
      0,
    );
    if (actual && sharedPaise < amountPaise) {
      violations.push(`returnedOtherPayment: ${type} on invoice ${invoiceId}`);
    }
  }
  return violations;
}
