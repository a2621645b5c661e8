import { Banner, BottomSheet, Button, SheetContent, Text } from '../../../components';
import {
  getCollectTarget,
  getReceivedMoneyTarget,
  getReceivedPayment,
  type LocalDate,
} from '../../../domain';
import {
  closeStudentSheets,
  openWaiveSheet,
  useStudentSheets,
  type CollectRequest,
} from '../../../hooks/studentSheets';
import { useAccess } from '../../../hooks/useLibrary';
import { useQuerySnapshot } from '../../../hooks/useQuerySnapshot';
import { useRejectionText } from '../../../hooks/useRejectionText';
import { useCorrectedEntry } from '../../../hooks/useSyncStatus';
import { useToday } from '../../../hooks/useToday';
import { formatDate, formatPaymentPhrase, getStudentName, t } from '../../../i18n';
import type { RejectedEntry } from '../../../sync';
import { CollectForm, type PaymentCorrection } from './CollectForm';

/** Mounted once the library has loaded, and opened with `openCollectSheet`. */
export function CollectSheet() {
  const request = useStudentSheets((state) => state.collectRequest);
  const isPermitted = useAccess('fees');
  return (
    <BottomSheet isOpen={request !== null && isPermitted} onClose={closeStudentSheets}>
      {request && <CollectContent key={request.invoiceId ?? request.studentId} request={request} />}
    </BottomSheet>
  );
}

function getCorrection(
  { isExcessKept = false }: CollectRequest,
  rejectedEntry: RejectedEntry | undefined,
  reason: string,
  today: LocalDate,
): PaymentCorrection | null {
  const payment = rejectedEntry && getReceivedPayment(rejectedEntry.entry);
  if (!payment) return null;
  return {
    mutationId: rejectedEntry.entry.mutationId,
    payment,
    isExcessKept,
    message: t('fees:collect.notSaved', {
      payment: formatPaymentPhrase(payment),
      date: formatDate(payment.paidOn, today),
      reason,
    }),
  };
}

function CollectContent({ request }: { request: CollectRequest }) {
  const correctedEntry = useCorrectedEntry(request.correctedMutationId);
  const correction = getCorrection(
    request,
    correctedEntry,
    useRejectionText(correctedEntry),
    useToday(),
  );

  const findTarget = correction ? getReceivedMoneyTarget : getCollectTarget;
  const { snapshot: target, refreshSnapshot } = useQuerySnapshot(
    (view) => findTarget(view, request),
    request,
  );

  // Money that was already received can be kept as an advance.
  if (target && (target.duePaise > 0 || correction)) {
    return (
      <CollectForm
        target={target}
        correction={correction}
        onRejected={refreshSnapshot}
        onWaive={() => openWaiveSheet(request)}
      />
    );
  }
  return (
    <SheetContent
      title={target ? t('fees:nothingToCollect') : t('components:notFound.Student')}
      subtitle={target ? getStudentName(target.student) : undefined}
      footer={<Button variant="outline" label={t('common:close')} onPress={closeStudentSheets} />}
    >
      {correction && <Banner tone="warning" message={correction.message} />}
      <Text tone="secondary">
        {target ? t('fees:collect.nothingDue') : t('students:rejection.notFound')}
      </Text>
    </SheetContent>
  );
}
