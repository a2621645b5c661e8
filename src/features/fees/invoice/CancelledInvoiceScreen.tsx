import { useState } from 'react';

import { Header, Panel, Screen, SyncBanner, Text } from '../../../components';
import type { InvoiceSummary } from '../../../domain';
import { t } from '../../../i18n';
import { RefundSheet } from '../corrections/RefundSheet';
import { InvoiceStudentRow } from '../history/InvoiceStudentRow';
import { InvoiceStatusBadge } from '../InvoiceStatusBadge';
import { InvoiceFigures } from './InvoiceFigures';
import { InvoicePayments } from './InvoicePayments';

/** The amounts of a cancelled invoice are final. Its entries can still be voided. */
export function CancelledInvoiceScreen({ summary }: { summary: InvoiceSummary }) {
  const [isRefunding, setIsRefunding] = useState(false);
  return (
    <Screen header={<Header title={t('fees:cancelled.title')} hasBackButton />}>
      <SyncBanner />
      <InvoiceStudentRow summary={summary} />
      <Panel label={t('fees:status')} trailing={<InvoiceStatusBadge status="cancelled" />}>
        <InvoiceFigures amounts={summary.invoice} />
        <Text variant="secondary">{t('fees:cancelled.explanation')}</Text>
      </Panel>
      <InvoicePayments
        summary={summary}
        hasUnsavedEdit={false}
        onRefund={() => setIsRefunding(true)}
      />
      <RefundSheet summary={isRefunding ? summary : null} onClose={() => setIsRefunding(false)} />
    </Screen>
  );
}
