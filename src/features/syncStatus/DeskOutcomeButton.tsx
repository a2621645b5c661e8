import { Button, useConfirm, useSnackbar, type ConfirmOptions } from '../../components';
import { formatRupees } from '../../domain';
import type { MovedMoney } from '../../domain/rejectedPayments';
import { useSaveMutation } from '../../hooks/useSave';
import { t } from '../../i18n';
import type { DeskOutcome } from './corrections';

interface DeskOutcomeButtonProps {
  outcome: DeskOutcome;
  money: MovedMoney;
  /** The "Not saved" entry that holds `money`. */
  mutationId: string;
  entryTitle: string;
}

function getConfirmation(outcome: DeskOutcome, money: MovedMoney, title: string): ConfirmOptions {
  const amount = formatRupees(money.amountPaise);
  const cancelLabel = t('syncStatus:keep');
  if (outcome === 'duplicate') {
    return {
      title: t('syncStatus:duplicate.title', { amount }),
      message: t('syncStatus:duplicate.message', { title }),
      confirmLabel: t('syncStatus:removeCopy'),
      cancelLabel,
    };
  }
  return {
    title: t(`syncStatus:returned.${money.kind}`, { amount }),
    message: t('syncStatus:returned.message', { title }),
    confirmLabel: t('syncStatus:returned.confirm'),
    cancelLabel,
  };
}

/** Replaces a "Not saved" entry with a mutation that tells the owner what became of its money. */
export function DeskOutcomeButton({
  outcome,
  money,
  mutationId,
  entryTitle,
}: DeskOutcomeButtonProps) {
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  async function saveOutcome() {
    if (!(await requestConfirmation(getConfirmation(outcome, money, entryTitle)))) return;
    const input = { rejectedPaymentId: money.id, unrecordedPaise: money.amountPaise, outcome };
    const result = await saveMutation(
      { type: 'resolveRejectedPayment', input },
      { replacedMutationId: mutationId },
    );
    if (!result.isAccepted) showSnackbar(result.message);
  }

  return <Button variant="outline" label={t(`syncStatus:${outcome}`)} onPress={saveOutcome} />;
}
