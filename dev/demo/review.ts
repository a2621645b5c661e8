import type { ServerContext } from '../../functions/src/serverContext';
import { addDaysToDate, createLibraryCollectionQuery, toLocalDate } from '../../src/domain';
import { buildReviewMutations, type ReviewItem } from '../../src/domain/review';
import type { AuthUser } from '../../src/services/interfaces';
import { runMutation } from '../serverCalls';
import type { DemoLibrary } from './DemoLibrary';

const OPEN_DAY_COUNT = 14;

/** Ticks off all but the recent items. Call it after every other mutation. */
export async function seedReview(server: ServerContext, library: DemoLibrary, owner: AuthUser) {
  const { libraryId, today } = library;
  const items = await server.database.queryDocuments<ReviewItem>(
    createLibraryCollectionQuery(libraryId, 'reviewItems'),
  );
  const firstOpenDate = addDaysToDate(today, -OPEN_DAY_COUNT);
  const oldItemIds = items
    .filter(({ createdAtMs }) => toLocalDate(createdAtMs) < firstOpenDate)
    .map(({ id }) => id);
  for (const mutation of buildReviewMutations(oldItemIds, true)) {
    await runMutation(server, owner, libraryId, mutation);
  }
}
