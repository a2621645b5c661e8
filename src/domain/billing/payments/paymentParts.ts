import { distributeAmount } from '../invoices/invoices';
import type { EntryMode } from '../records';

/** Exceeds the number of destinations that one act of paying can have. */
const SOURCE_ID_OFFSET = 0x100;

/** The id of a further record of one save. The phone and the server derive the same one. */
export function deriveId(id: string, offset: number): string {
  if (offset === 0) return id;
  const field = (parseInt(id.slice(9, 13), 16) + offset) % 0x1_0000;
  return `${id.slice(0, 9)}${field.toString(16).padStart(4, '0')}${id.slice(13)}`;
}

export interface PaymentSource<Mode extends EntryMode = EntryMode> {
  mode: Mode;
  amountPaise: number;
}

/**
 * Spends `sources` on `destinations`, both in their order, and returns a part for each pair.
 * The first part of a destination keeps its id.
 */
export function listPaymentParts<
  Mode extends EntryMode,
  Destination extends { id: string; amountPaise: number },
>(sources: readonly PaymentSource<Mode>[], destinations: readonly Destination[]) {
  const remainingPaise = new Map(sources.map(({ mode, amountPaise }) => [mode, amountPaise]));
  const parts: (Destination & PaymentSource<Mode>)[] = [];
  for (const destination of destinations) {
    const capacities = Array.from(remainingPaise, ([mode, amountPaise]) => ({ mode, amountPaise }));
    distributeAmount(capacities, destination.amountPaise).forEach((share, index) => {
      remainingPaise.set(share.mode, (remainingPaise.get(share.mode) ?? 0) - share.amountPaise);
      const id = deriveId(destination.id, index * SOURCE_ID_OFFSET);
      parts.push({ mode: share.mode, ...destination, amountPaise: share.amountPaise, id });
    });
  }
  return parts;
}
