import { Badge, PendingSyncBadge } from '../../components';
import { formatRupees, isPendingSync } from '../../domain';
import { calculateCashDifference, type ClosingDetail } from '../../domain/closings';
import { t } from '../../i18n';
import { describeDifference } from './closingText';

function HandoverBadge({ detail: { closing, isAwaitingConfirmation } }: { detail: ClosingDetail }) {
  if (isAwaitingConfirmation)
    return <Badge tone="warning" label={t('closings:handover.awaiting')} />;
  if (!closing.confirmation) return null;
  const missingPaise = closing.handedOverPaise - closing.confirmation.receivedPaise;
  if (missingPaise <= 0) return <Badge tone="success" label={t('closings:handover.done')} />;
  const amount = formatRupees(missingPaise);
  return <Badge tone="error" label={t('closings:handover.missing', { amount })} />;
}

export function ClosingBadges({ detail }: { detail: ClosingDetail }) {
  return (
    <>
      <Badge {...describeDifference(calculateCashDifference(detail.closing))} />
      <HandoverBadge detail={detail} />
      {detail.changedEntries.length > 0 && (
        <Badge tone="warning" label={t('closings:changed.badge')} />
      )}
      {isPendingSync(detail.closing) && <PendingSyncBadge />}
    </>
  );
}
