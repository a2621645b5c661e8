import { Banner, BottomSheet, Button, SheetContent, Text } from '../../components';
import { getCollectTarget, getReceivedMoneyTarget, getReceivedPayment } from '../../domain';
import {
  closeStudentSheets,
  openWaiveSheet,
  useStudentSheets,
  type CollectRequest,
} from '../../hooks/studentSheets';
import { useAccess, useLibrary, type LibrarySnapshot } from '../../hooks/useLibrary';
import { useQuerySnapshot } from '../../hooks/useQuerySnapshot';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { describeRejection, formatDate, formatPaymentPhrase, getStudentName, t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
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
  rejectedEntry: RejectedEntry | undefined,
  { view, today }: LibrarySnapshot,
): PaymentCorrection | null {
  const payment = rejectedEntry && getReceivedPayment(rejectedEntry.entry);
  if (!payment) return null;
  const reason = describeRejection(rejectedEntry.rejection, view, today);
  return {
    mutationId: rejectedEntry.entry.mutationId,
    payment,
    message: t('fees:collect.notSaved', {
      payment: formatPaymentPhrase(payment),
      date: formatDate(payment.paidOn, today),
      reason,
    }),
  };
}

function CollectContent({ request }: { request: CollectRequest }) {
  const correction = getCorrection(useCorrectedEntry(request.correctedMutationId), useLibrary());

  const findTarget = correction ? getReceivedMoneyTarget : getCollectTarget;
  const { snapshot: target, refreshSnapshot } = useQuerySnapshot(
    (view) => findTarget(view, request),
    request,
  );

  if (target && target.duePaise > 0) {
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
        {target ? t('fees:collect.nothingDue') : t('rejections:notFound.students')}
      </Text>
      {correction && <Text tone="secondary">{t('fees:collect.staysNotSaved')}</Text>}
    </SheetContent>
  );
}
