import { sumAmounts } from '../../common/sums';
import type { Charge, Invoice } from '../records';
import { distributeAmount, splitInvoiceAmount } from './invoices';

export interface InvoiceLine {
  kind: 'fee' | 'registration' | 'earlierDue' | 'keptMoney' | Charge['kind'];
  /** A locker's label or a charge's name, and otherwise empty. */
  name: string;
  amountPaise: number;
}

type ItemisedInvoice = Pick<
  Invoice,
  'amountPaise' | 'registrationFeePaise' | 'earlierDuePaise' | 'charges'
> &
  Partial<Pick<Invoice, 'membershipId'>>;

/** Its locker and named charges, less what a refund or a lower amount has taken off them. */
export function listInvoiceCharges(invoice: ItemisedInvoice): Charge[] {
  return distributeAmount(invoice.charges ?? [], splitInvoiceAmount(invoice).chargesPaise);
}

/** The lines add up to `amountPaise`. The first is the fee, which can be 0. */
export function listInvoiceLines(invoice: ItemisedInvoice): InvoiceLine[] {
  const { feePaise, registrationFeePaise, earlierDuePaise } = splitInvoiceAmount(invoice);
  const otherLines: InvoiceLine[] = [
    { kind: 'registration', name: '', amountPaise: registrationFeePaise },
    ...listInvoiceCharges(invoice),
    { kind: 'earlierDue', name: '', amountPaise: earlierDuePaise },
  ];
  return [
    { kind: invoice.membershipId === null ? 'keptMoney' : 'fee', name: '', amountPaise: feePaise },
    ...otherLines.filter(({ amountPaise }) => amountPaise > 0),
  ];
}

export function sumCharges(charges: readonly Charge[] = []): number {
  return sumAmounts(charges);
}
