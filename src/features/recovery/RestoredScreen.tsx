import Share2 from 'lucide-react-native/icons/share-2';

import {
  Button,
  DetailRow,
  Footer,
  Header,
  ListRow,
  Panel,
  ProgressBar,
  RowGroup,
  Screen,
  Text,
} from '../../components';
import {
  formatRupees,
  getCollectedPaise,
  listPaymentsAfter,
  sumBy,
  type LibraryView,
  type LocalDate,
  type Payment,
} from '../../domain';
import { useConfirm } from '../../hooks/useFeedback';
import { useLibrary, useLibraryQuery, useMember } from '../../hooks/useLibrary';
import { useAccount } from '../../hooks/useSession';
import {
  formatDate,
  formatPaymentAmount,
  formatPaymentMode,
  getOtherStudentName,
  t,
} from '../../i18n';
import { buildLibraryWorkbook } from '../importExport/libraryWorkbook';
import { useShareWorkbook } from '../importExport/useShareWorkbook';
import { openLibraryPicker } from './openLibraryPicker';

const MAX_LISTED_PAYMENT_COUNT = 20;

function listLostPayments(view: LibraryView, _today: LocalDate, sequenceNumber: number) {
  return listPaymentsAfter(view, sequenceNumber);
}

function LostPaymentsPanel({ payments }: { payments: readonly Payment[] }) {
  const { view, today } = useLibrary();
  const totalPaise = sumBy(payments, getCollectedPaise);
  const unlistedCount = payments.length - MAX_LISTED_PAYMENT_COUNT;
  return (
    <Panel label={t('recovery:restore.paymentsLabel')}>
      <RowGroup>
        {payments.slice(0, MAX_LISTED_PAYMENT_COUNT).map((payment) => (
          <ListRow
            key={payment.id}
            title={getOtherStudentName(view, payment.studentId)}
            subtitle={`${formatDate(payment.paidOn, today)} · ${formatPaymentMode(payment)}`}
            trailing={<Text variant="amount">{formatPaymentAmount(payment)}</Text>}
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <Text tone="secondary">{t('recovery:restore.moreCount', { count: unlistedCount })}</Text>
      )}
      <DetailRow isTotal label={t('recovery:restore.total')} value={formatRupees(totalPaise)} />
    </Panel>
  );
}

/** `sequenceNumber` is the last change that the backup holds. */
export function RestoredScreen({ sequenceNumber }: { sequenceNumber: number }) {
  const { sync } = useAccount();
  const { view, library, today } = useLibrary();
  const member = useMember();
  const requestConfirmation = useConfirm();
  const payments = useLibraryQuery(listLostPayments, sequenceNumber);
  const { shareWorkbook, progress, error } = useShareWorkbook();

  function handleExport() {
    const fileName = t('recovery:restore.fileName', { library: library.name, date: today });
    return shareWorkbook(fileName, (onProgress) =>
      buildLibraryWorkbook(view, today, member, onProgress),
    );
  }

  async function handleDownload() {
    const isConfirmed = await requestConfirmation({
      title: t('recovery:restore.confirm.title'),
      message: t('recovery:restore.confirm.message'),
      confirmLabel: t('recovery:restore.confirm.action'),
      destructive: true,
    });
    if (isConfirmed) sync.downloadRestoredLibrary();
  }

  return (
    <Screen
      header={<Header title={library.name} onTitlePress={openLibraryPicker} />}
      footer={
        <Footer error={error}>
          <Button
            variant="outline"
            label={t('recovery:restore.download')}
            onPress={handleDownload}
          />
        </Footer>
      }
    >
      <Panel>
        <Text role="heading" variant="subheading">
          {t('recovery:restore.title')}
        </Text>
        <Text tone="secondary">{t('recovery:restore.message')}</Text>
        {progress && <ProgressBar label={t('recovery:restore.exportProgress')} {...progress} />}
        <Button
          variant="accent"
          icon={Share2}
          label={t('recovery:restore.export')}
          onPress={handleExport}
        />
      </Panel>
      {payments.length > 0 && <LostPaymentsPanel payments={payments} />}
    </Screen>
  );
}
