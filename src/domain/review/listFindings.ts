import type { MutationContext } from '../mutations/definition';
import { createRecordReader, type RecordSource } from '../mutations/recordReader';
import type { RecordChange } from '../records';
import { readMutationDiff } from './mutationDiff';
import type { Finding } from './records';
import { CLOSING_RULES } from './rules/closingRules';
import { EXPENSE_RULES } from './rules/expenseRules';
import { INVOICE_RULES } from './rules/invoiceRules';
import { MEMBERSHIP_RULES } from './rules/membershipRules';
import { PAYMENT_RULES } from './rules/paymentRules';
import { PLAN_CHANGE_RULES } from './rules/planChangeRules';
import { PRICE_RULES } from './rules/priceRules';

const REVIEW_RULES = [
  ...PAYMENT_RULES,
  ...INVOICE_RULES,
  ...PRICE_RULES,
  ...PLAN_CHANGE_RULES,
  ...MEMBERSHIP_RULES,
  ...EXPENSE_RULES,
  ...CLOSING_RULES,
];

/**
 * What the owner reviews of `changes`, which must not be applied to `source` yet. The rules see
 * records and not the mutation's type, so they cover every mutation that changes those records.
 */
export async function listFindings(
  source: RecordSource,
  changes: readonly RecordChange[],
  context: MutationContext,
): Promise<Finding[]> {
  if (context.member.role === 'owner') return [];
  const diff = await readMutationDiff(createRecordReader(source), changes, context);
  const findings = await Promise.all(REVIEW_RULES.map(async (applyRule) => applyRule(diff)));
  return findings.flat();
}
