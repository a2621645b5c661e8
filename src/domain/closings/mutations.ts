import { z } from 'zod';

import { amountPaiseSchema, dateSchema, idSchema } from '../common/fieldSchemas';
import { sumValues } from '../common/sums';
import { encodeIssue } from '../common/validationIssues';
import { getAttribution } from '../mutations/attribution';
import { acceptChanges, createRecord, defineMutation, updateRecord } from '../mutations/definition';
import { rejectAsNotFound, rejectWith } from '../mutations/rejections';
import { getCoverageKey } from './coverage';
import {
  calculateExpectedCash,
  calculateKeptCash,
  cashCountSchema,
  drawerContentsSchema,
  sumEntryCash,
  type DrawerContents,
} from './records';

/** The permissions with which a member can take or pay out cash. */
export const CASH_PERMISSIONS = ['fees', 'expenses'] as const;

function hasDistinctKeys({ entries }: DrawerContents): boolean {
  return new Set(entries.map(({ key }) => key)).size === entries.length;
}

function hasMatchingTotals(contents: DrawerContents): boolean {
  const kindsPaise = sumValues(Object.values(contents.cashByKind));
  return kindsPaise === sumEntryCash(contents);
}

/**
 * The count is stored as its author made it, even if the server has refused or changed one of its
 * entries. `ClosingDetail.changedEntries` shows each such difference.
 */
const closeDay = defineMutation({
  permission: CASH_PERMISSIONS,
  inputSchema: z
    .strictObject({
      id: idSchema,
      previousClosingId: idSchema.nullable(),
      startDate: dateSchema,
      ...drawerContentsSchema.shape,
      ...cashCountSchema.shape,
    })
    .refine(hasDistinctKeys, encodeIssue('listedTwice'))
    .refine(hasMatchingTotals, encodeIssue('invalid'))
    .refine((count) => calculateKeptCash(count) >= 0, {
      path: ['handedOverPaise'],
      message: encodeIssue('handoverAboveCount'),
    }),
  async applyMutation(recordReader, input, { member, today, createdAtMs, server }) {
    const { id, previousClosingId, startDate } = input;
    const { closingStartDate } = recordReader.library;
    const [previous, successor] = await Promise.all([
      previousClosingId === null ? null : recordReader.getRecord('closings', previousClosingId),
      previousClosingId === null
        ? recordReader.findClosing('closedBy', member.userId)
        : recordReader.findClosing('previousClosingId', previousClosingId),
    ]);
    if (successor?.id === id) return rejectWith({ code: 'alreadyExists' });
    const continuesChain =
      previousClosingId === null
        ? startDate === today || startDate === closingStartDate
        : previous?.closedBy === member.userId &&
          previous.startDate === startDate &&
          calculateKeptCash(previous) === input.openingPaise;
    if (successor || !continuesChain) return rejectWith({ code: 'closingOutdated' });

    const change = createRecord('closings', {
      ...input,
      closedBy: member.userId,
      date: today,
      closedAtMs: createdAtMs,
      ...(server && { arrivedAtMs: server.nowMs }),
      coverageKeys: input.entries.map(({ key }) => getCoverageKey(member.userId, key)),
      confirmation: null,
    });
    const details = {
      recordId: id,
      amountPaise: input.countedPaise,
      previousAmountPaise: calculateExpectedCash(input),
    };
    const isFirstInLibrary = closingStartDate === undefined;
    return acceptChanges(
      [change],
      details,
      isFirstInLibrary ? { closingStartDate: startDate } : {},
    );
  },
});

/** The owner states how much they received. `null` withdraws a confirmation. */
const confirmHandover = defineMutation({
  permission: 'owner',
  inputSchema: z.strictObject({
    closingId: idSchema,
    expectedReceivedPaise: amountPaiseSchema.nullable(),
    receivedPaise: amountPaiseSchema.nullable(),
  }),
  async applyMutation(recordReader, input, mutationContext) {
    const { closingId, expectedReceivedPaise, receivedPaise } = input;
    const closing = await recordReader.getRecord('closings', closingId);
    if (!closing) return rejectAsNotFound('closings');
    const storedPaise = closing.confirmation?.receivedPaise ?? null;
    if (storedPaise !== expectedReceivedPaise && storedPaise !== receivedPaise) {
      return rejectWith({ code: 'handoverChanged' });
    }
    const confirmation =
      receivedPaise === null ? null : { receivedPaise, ...getAttribution(mutationContext) };
    return acceptChanges([updateRecord('closings', closing, { confirmation })], {
      recordId: closingId,
      ...(receivedPaise !== null && { amountPaise: receivedPaise }),
    });
  },
});

export const CLOSING_MUTATIONS = { closeDay, confirmHandover };
