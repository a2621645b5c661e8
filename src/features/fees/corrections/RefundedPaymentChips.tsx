import { ChipGroup, SectionLabel } from '../../../components';
import { joinDetails, type Payment, type RefundablePayment } from '../../../domain';
import { useToday } from '../../../hooks/useToday';
import { formatDate, formatPaymentPhrase, t } from '../../../i18n';

interface RefundedPaymentChipsProps {
  refundablePayments: readonly RefundablePayment[];
  paymentId: string | undefined;
  onChange: (payment: Payment) => void;
}

/** Chooses the payment that a refund returns first. */
export function RefundedPaymentChips({
  refundablePayments,
  paymentId,
  onChange,
}: RefundedPaymentChipsProps) {
  const today = useToday();
  const options = refundablePayments.map(({ payment, amountPaise }) => ({
    value: payment.id,
    label: joinDetails([
      formatPaymentPhrase({ ...payment, amountPaise }),
      formatDate(payment.paidOn, today),
    ]),
  }));

  function selectPayment(id: string) {
    const selected = refundablePayments.find(({ payment }) => payment.id === id);
    if (selected) onChange(selected.payment);
  }

  return (
    <>
      <SectionLabel>{t('fees:refund.whichPayment')}</SectionLabel>
      <ChipGroup
        label={t('fees:refund.whichPayment')}
        options={options}
        value={paymentId ?? ''}
        onChange={selectPayment}
      />
    </>
  );
}
