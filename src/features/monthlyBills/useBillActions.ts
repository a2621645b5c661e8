import { useSnackbar } from '../../components';
import { getExpectedExpense, type Mutation } from '../../domain';
import { proposeBillExpense, type OpenBill } from '../../domain/monthlyBills';
import { useSaveMutation } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatMonthName, formatPaymentPhrase, t } from '../../i18n';

/** Each action takes one tap, so each offers Undo. */
export function useBillActions() {
  const today = useToday();
  const { generateId } = useServices();
  const saveMutation = useSaveMutation();
  const showSnackbar = useSnackbar();

  async function saveOrReport(mutation: Mutation): Promise<boolean> {
    const result = await saveMutation(mutation);
    if (!result.isAccepted) showSnackbar(result.message);
    return result.isAccepted;
  }

  function offerUndo(message: string, undoMutation: Mutation) {
    const undoAction = { label: t('monthlyBills:undo'), onPress: () => saveOrReport(undoMutation) };
    showSnackbar({ message, actions: [undoAction] });
  }

  async function recordBill({ bill, month }: OpenBill) {
    const id = generateId();
    const fields = proposeBillExpense(bill, today);
    const input = { id, billId: bill.id, month, ...fields };
    if (!(await saveOrReport({ type: 'recordMonthlyBill', input }))) return;
    offerUndo(t('monthlyBills:recorded', { name: bill.name, payment: formatPaymentPhrase(bill) }), {
      type: 'deleteExpense',
      input: { expenseId: id, expectedExpense: getExpectedExpense(fields) },
    });
  }

  async function skipBill({ bill, month }: OpenBill) {
    const createSkip = (isSkipped: boolean): Mutation => ({
      type: 'skipMonthlyBill',
      input: { billId: bill.id, month, isSkipped },
    });
    if (!(await saveOrReport(createSkip(true)))) return;
    const message = t('monthlyBills:skipped', { name: bill.name, month: formatMonthName(month) });
    offerUndo(message, createSkip(false));
  }

  return { recordBill, skipBill };
}
