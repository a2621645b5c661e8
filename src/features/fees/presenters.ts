import {
  formatRupees,
  getCollectionAct,
  sumAmounts,
  type BILLING_MUTATIONS,
  type LibraryView,
} from '../../domain';
import {
  formatPaymentPhrase,
  formatReceiptNumber,
  formatVoidReason,
  getInvoiceLineLabel,
  t,
} from '../../i18n';
import {
  createFormCorrection,
  createSheetCorrection,
  describeAmount,
  describePayment,
} from '../syncStatus/presenterParts';
import type { Correction, Detail, Presenters } from '../syncStatus/presenterTypes';
import { INVOICES_SHEET } from './exportSheets/invoices';
import { PAYMENTS_SHEET } from './exportSheets/payments';

function describeInvoice(view: LibraryView | null, invoiceId: string | null | undefined): Detail {
  const invoice = view?.getRecord('invoices', invoiceId);
  return invoice && formatReceiptNumber(invoice);
}

function findInvoiceLink(
  view: LibraryView,
  invoiceId: string | null | undefined,
): Correction | null {
  if (!view.getRecord('invoices', invoiceId)) return null;
  return { label: t('billingMutations:openInvoice'), href: `/invoice/${invoiceId}/edit` };
}

const BILLING_PRESENTERS: Presenters<typeof BILLING_MUTATIONS> = {
  collectPayment: {
    icon: 'fee',
    describeEntry(input, context) {
      const amountPaise = getCollectionAct(input)?.amountPaise ?? 0;
      return {
        title: t('billingMutations:collectPayment.entry', {
          amount: formatRupees(amountPaise),
          name: context.name,
        }),
        details: describePayment({ ...input, amountPaise }, context),
      };
    },
    getActivityTitle: ({ name }) => t('billingMutations:collectPayment.activity', { name }),
    // `listCorrections` offers the Collect sheet for every entry that holds a payment.
    findCorrection: () => null,
  },
  correctPayment: {
    icon: 'fee',
    describeEntry: (input, context) => ({
      title: t('billingMutations:correctPayment.entry', { name: context.name }),
      details: [
        ...describePayment(
          { ...input, amountPaise: getCollectionAct(input)?.amountPaise ?? 0 },
          context,
        ),
        t('billingMutations:correctPayment.previousAmount', {
          amount: formatRupees(input.expectedAmountPaise),
        }),
      ],
    }),
    getActivityTitle: ({ name }) => t('billingMutations:correctPayment.activity', { name }),
    findCorrection: ({ allocations }, { view }) => findInvoiceLink(view, allocations[0]?.invoiceId),
  },
  waiveDues: {
    icon: 'fee',
    describeEntry: ({ waivers }, { name, view }) => ({
      title: t('billingMutations:waiveDues.entry', {
        name,
        amount: formatRupees(sumAmounts(waivers)),
      }),
      details: waivers.map(({ invoiceId }) => describeInvoice(view, invoiceId)),
    }),
    getActivityTitle: ({ name }) => t('billingMutations:waiveDues.activity', { name }),
    findCorrection: ({ waivers }, { view }) => findInvoiceLink(view, waivers[0]?.invoiceId),
  },
  editInvoice: {
    icon: 'fee',
    describeEntry({ invoiceId, changes }, { name, view }) {
      const {
        amountPaise,
        registrationFeePaise,
        earlierDuePaise,
        charges = [],
        discountPaise,
      } = changes;
      return {
        title: t('billingMutations:editInvoice.entry', { name }),
        details: [
          describeInvoice(view, invoiceId),
          describeAmount(amountPaise),
          registrationFeePaise &&
            t('billingMutations:includesRegistrationFee', {
              amount: formatRupees(registrationFeePaise),
            }),
          earlierDuePaise &&
            t('billingMutations:includesEarlierDues', { amount: formatRupees(earlierDuePaise) }),
          ...charges.map(
            (charge) => `${getInvoiceLineLabel(charge)} ${formatRupees(charge.amountPaise)}`,
          ),
          discountPaise !== undefined &&
            t('billingMutations:discount', { amount: formatRupees(discountPaise) }),
        ],
      };
    },
    getActivityTitle: ({ name }) => t('billingMutations:editInvoice.activity', { name }),
    findCorrection: ({ invoiceId }, context) =>
      context.view.getRecord('invoices', invoiceId)
        ? createFormCorrection(`/invoice/${invoiceId}/edit`, context)
        : null,
  },
  voidPayment: {
    icon: 'fee',
    describeEntry({ paymentId, reason }, context) {
      const { name, view } = context;
      const payment = view?.getRecord('payments', paymentId);
      return {
        title: t(`billingMutations:voidPayment.entry.${payment?.kind ?? 'payment'}`, { name }),
        details: [
          describeInvoice(view, payment?.invoiceId),
          ...(payment ? describePayment({ ...payment, note: '' }, context) : []),
          formatVoidReason(reason),
        ],
      };
    },
    getActivityTitle: ({ name }) => t('billingMutations:voidPayment.activity', { name }),
    findCorrection: ({ paymentId }, { view }) =>
      findInvoiceLink(view, view.getRecord('payments', paymentId)?.invoiceId),
  },
  refundPayment: {
    icon: 'fee',
    describeEntry: (input, context) => ({
      title: t('billingMutations:refundPayment.entry', { name: context.name }),
      details: [describeInvoice(context.view, input.invoiceId), ...describePayment(input, context)],
    }),
    getActivityTitle: ({ name }) => t('billingMutations:refundPayment.activity', { name }),
    listActivityDetails: ({ details: { amountPaise, mode } }) => [
      amountPaise && mode && formatPaymentPhrase({ amountPaise, mode }),
    ],
    findCorrection: ({ invoiceId }, { view }) =>
      view.getRecord('invoices', invoiceId)?.paidPaise
        ? createSheetCorrection()
        : findInvoiceLink(view, invoiceId),
  },
};

export const BILLING_PRESENTATION = {
  presenters: BILLING_PRESENTERS,
  exportSheets: [INVOICES_SHEET, PAYMENTS_SHEET],
};
