import { z } from 'zod';

import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound } from '../mutations/rejections';

export const REVIEW_ITEMS_PER_MUTATION = 50;

/** The id of the mutation's `ActivityEntry`: a user id and a mutation id. */
const reviewItemIdSchema = z.string().regex(/^[\w-]{1,200}$/);

/** The findings of an item never change, so a late entry needs no precondition. */
const setReviewed = defineMutation({
  permission: 'owner',
  inputSchema: z.strictObject({
    reviewItemIds: z.array(reviewItemIdSchema).min(1).max(REVIEW_ITEMS_PER_MUTATION),
    isReviewed: z.boolean(),
  }),
  async applyMutation(recordReader, { reviewItemIds, isReviewed }, { today }) {
    const storedItems = await Promise.all(
      reviewItemIds.map((id) => recordReader.getRecord('reviewItems', id)),
    );
    const items = storedItems.filter((item) => item !== null);
    if (items.length < reviewItemIds.length) return rejectAsNotFound('reviewItems');
    const reviewedOn = isReviewed ? today : null;
    return acceptChanges(
      items.map((item) => updateRecord('reviewItems', item, { reviewedOn })),
      { recordCount: items.length },
    );
  },
});

export const REVIEW_MUTATIONS = { setReviewed };
