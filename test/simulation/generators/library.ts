import { hasAccess, hasIssuedReceipts } from '../../../src/domain';
import type { UserContext, WeightedGenerator } from './userContext';

function generateLibraryEdit({ random, view }: UserContext) {
  const changes = { name: random.generateId() };
  return { type: 'editLibrary', input: { changes, expectedFields: { name: view.library.name } } };
}

function generateFirstReceiptNo({ random, view, member }: UserContext) {
  if (!hasAccess(member, 'owner') || hasIssuedReceipts(view.library)) return undefined;
  return { type: 'setFirstReceiptNo', input: { receiptNo: random.nextInteger(2, 9999) } };
}

export const LIBRARY_GENERATORS: WeightedGenerator[] = [
  [1, generateLibraryEdit],
  [2, generateFirstReceiptNo],
];
