import { useState } from 'react';

import { Banner, BottomSheet, Button, SheetContent, Text } from '../../components';
import { getCollectTarget, getReceivedPayment } from '../../domain';
import {
  closeStudentSheets,
  useStudentSheets,
  type CollectRequest,
} from '../../hooks/studentSheets';
import { useAccess, useLibrary, type LibrarySnapshot } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { describeRejection, formatDate, formatPaymentPhrase } from '../../i18n';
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
    message: `${formatPaymentPhrase(payment)} on ${formatDate(payment.paidOn, today)} was not saved. ${reason}`,
  };
}

function CollectContent({ request }: { request: CollectRequest }) {
  const snapshot = useLibrary();
  const correction = getCorrection(useCorrectedEntry(request.correctedMutationId), snapshot);

  function findTarget() {
    const target = getCollectTarget(snapshot.view, request);
    // Money that was already taken can go to any open invoice, once its own has been paid.
    return correction && target?.duePaise === 0
      ? getCollectTarget(snapshot.view, { studentId: request.studentId })
      : target;
  }

  // A snapshot, so that a sync cannot change the split that the user is about to confirm.
  const [target, setTarget] = useState(findTarget);

  if (target && target.duePaise > 0) {
    return (
      <CollectForm
        target={target}
        correction={correction}
        onRejected={() => setTarget(findTarget())}
      />
    );
  }
  return (
    <SheetContent
      title={target ? 'Nothing to collect' : 'Student not found'}
      subtitle={target?.student.name}
      footer={<Button variant="outline" label="Close" onPress={closeStudentSheets} />}
    >
      {correction && <Banner tone="warning" message={correction.message} />}
      <Text tone="secondary">
        {target
          ? 'No fee is due here, so no payment was recorded. It may have been collected on another phone.'
          : 'This student was deleted, or has not been saved.'}
      </Text>
      {correction && (
        <Text tone="secondary">
          The payment stays under “Not saved”. Put it on the next invoice, or give the money back
          and discard the entry.
        </Text>
      )}
    </SheetContent>
  );
}
