import { useState, type ComponentProps } from 'react';

import { RowGroup } from '../../../components';
import type { Payment } from '../../../domain';
import { CorrectPaymentSheet } from '../corrections/CorrectPaymentSheet';
import { VoidSheet } from '../corrections/VoidSheet';
import { InvoicePaymentRow } from './InvoicePaymentRow';

interface PaymentListProps extends Pick<ComponentProps<typeof InvoicePaymentRow>, 'list'> {
  payments: readonly Payment[];
}

/** A row for each payment, with the sheets that correct or void one. */
export function PaymentList({ payments, list }: PaymentListProps) {
  const [voidedPaymentId, setVoidedPaymentId] = useState<string | null>(null);
  const [correctedPaymentId, setCorrectedPaymentId] = useState<string | null>(null);
  return (
    <>
      <RowGroup>
        {payments.map((payment) => (
          <InvoicePaymentRow
            key={payment.id}
            payment={payment}
            list={list}
            onCorrect={() => setCorrectedPaymentId(payment.id)}
            onVoid={() => setVoidedPaymentId(payment.id)}
          />
        ))}
      </RowGroup>
      <VoidSheet paymentId={voidedPaymentId} onClose={() => setVoidedPaymentId(null)} />
      <CorrectPaymentSheet
        paymentId={correctedPaymentId}
        onClose={() => setCorrectedPaymentId(null)}
      />
    </>
  );
}
