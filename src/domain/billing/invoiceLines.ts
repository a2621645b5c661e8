import { distributeAmount, splitInvoiceAmount } from './invoices';
import { sumAmounts } from './payments';
import type { Charge, Invoice } from './records';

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

/** The lines add up to `amountPaise`. The first is the fee, which can be 0. */
export function listInvoiceLines(invoice: ItemisedInvoice): InvoiceLine[] {
  const { feePaise, registrationFeePaise, earlierDuePaise, chargesPaise } =
    splitInvoiceAmount(invoice);
  const otherLines: InvoiceLine[] = [
    { kind: 'registration', name: '', amountPaise: registrationFeePaise },
    ...distributeAmount(invoice.charges ?? [], chargesPaise),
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
