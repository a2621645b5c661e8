import { idSchema } from '../common/fieldSchemas';
import { sumAmounts } from '../common/sums';
import { acceptChanges, defineMutation, updateRecord } from '../mutations/definition';
import { applyHeldSettlement, heldSettlementSchema } from './heldSettlement';

/** Applies, keeps or returns held money. `collectPayment` takes it, and `voidPayment` voids it. */
const settleHeldMoney = defineMutation({
  permission: 'fees',
  inputSchema: heldSettlementSchema.extend({ studentId: idSchema }),
  async applyMutation(recordReader, { studentId, ...settlement }, mutationContext) {
    const [invoices, payments] = await Promise.all([
      recordReader.listStudentRecords('invoices', studentId),
      recordReader.listStudentRecords('payments', studentId),
    ]);
    const records = { invoices, payments };
    const settled = applyHeldSettlement(studentId, records, settlement, mutationContext);
    if (!settled.isAccepted) return settled;
    const { allocations, keptPaise, returnedPaise, mode } = settlement;
    const invoiceChanges = settled.invoices.map((invoice) => updateRecord('invoices', invoice));
    return acceptChanges([...settled.changes, ...invoiceChanges], {
      studentId,
      paidPaise: sumAmounts(allocations),
      keptPaise,
      returnedPaise,
      mode,
    });
  },
});

export const HELD_MONEY_MUTATIONS = { settleHeldMoney };
