import { calculateExpectedCash, getDrawer } from '../../src/domain/closings';
import { buildManager, type LibraryFixture } from './libraryFixture';
import { prepareClosing } from './mutations/cashMutations';

export const asCashier = { member: buildManager(['students', 'fees', 'expenses']) };
export const asColleague = { member: { ...asCashier.member, userId: 'colleague' } };

/** Closes the cashier's drawer, and returns the closing. */
export async function closeDrawer(
  library: LibraryFixture,
  count?: Parameters<typeof prepareClosing>[2],
) {
  const mutation = prepareClosing(library, 'manager', count);
  await library.acceptMutation(mutation, asCashier);
  return library.getRecord('closings', mutation.input.id);
}

/** The cash that the cashier's drawer is expected to hold. */
export function getExpectedPaise({ view, today }: LibraryFixture) {
  const { openingPaise, contents } = getDrawer(view, today, { userId: 'manager' });
  return calculateExpectedCash({ openingPaise, ...contents });
}
