import { Banner, DetailRow, Panel, SectionLabel } from '../../components';
import {
  calculateInvoiceDue,
  calculateInvoiceOverpayment,
  formatAmountText,
  formatRupees,
  hasSameShifts,
  splitInvoiceAmount,
  type Invoice,
  type Membership,
} from '../../domain';
import { t } from '../../i18n';
import { BillingAmountField } from './fields/BillingAmountField';
import type { EnrolmentFormState } from './useEnrolmentForm';

interface InvoiceSectionProps {
  state: EnrolmentFormState;
  membership: Membership;
  invoice: Invoice;
  amountPaise: number;
}

function describeNewPrice(pricePaise: number, extraPaise: number): string {
  const price = formatRupees(pricePaise);
  if (extraPaise === 0) return t('enrolment:edit.planPrice', { price });
  const total = formatRupees(pricePaise + extraPaise);
  return t('enrolment:edit.planPriceWithCharges', {
    price,
    total,
    charges: formatRupees(extraPaise),
  });
}

/** The invoice of an edited membership. */
export function InvoiceSection({ state, membership, invoice, amountPaise }: InvoiceSectionProps) {
  const { plan, shiftIds, quote } = state.membership;
  const pricePaise = quote?.feePaise ?? null;
  const isNewOffer =
    plan?.id !== membership.planId || !hasSameShifts(shiftIds, membership.shiftIds);
  // A registration fee or imported dues are part of `invoice.amountPaise`, and are still owed.
  const extraPaise = invoice.amountPaise - splitInvoiceAmount(invoice).feePaise;
  const edited = { ...invoice, amountPaise };
  const overpaidPaise = calculateInvoiceOverpayment(edited);

  return (
    <>
      <SectionLabel>{t('enrolment:edit.invoice')}</SectionLabel>
      <BillingAmountField
        form={state.form}
        name="feeText"
        label={t('enrolment:edit.amount')}
        billing={state.billing}
        defaultText={formatAmountText(invoice.amountPaise)}
        hint={
          extraPaise > 0
            ? t('enrolment:edit.amountHintWithCharges', { amount: formatRupees(extraPaise) })
            : t('enrolment:edit.amountHint')
        }
        returnKeyType="done"
      />
      {isNewOffer && pricePaise !== null && pricePaise + extraPaise !== amountPaise && (
        <Banner
          message={describeNewPrice(pricePaise, extraPaise)}
          action={{
            label: t('enrolment:edit.usePrice'),
            onPress: () =>
              state.form.setValue('billing.feeText', formatAmountText(pricePaise + extraPaise), {
                shouldDirty: true,
              }),
          }}
        />
      )}
      {state.billing.isValid && (
        <Panel>
          {invoice.discountPaise > 0 && (
            <DetailRow
              label={t('enrolment:payment.discount')}
              value={formatRupees(invoice.discountPaise)}
            />
          )}
          <DetailRow label={t('enrolment:edit.paid')} value={formatRupees(invoice.paidPaise)} />
          <DetailRow
            isTotal
            label={overpaidPaise > 0 ? t('enrolment:edit.overpaid') : t('enrolment:edit.due')}
            value={formatRupees(overpaidPaise || calculateInvoiceDue(edited))}
          />
        </Panel>
      )}
    </>
  );
}
