import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';

import {
  Button,
  Footer,
  Header,
  IconButton,
  RecordNotFoundScreen,
  Screen,
  SyncBanner,
} from '../../components';
import { formatReceiptMessage, getReceipt } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useSharePdf } from '../documents/useSharePdf';
import { useOpenWhatsApp } from '../messages/useContactActions';
import { openInvoiceEditor } from './invoiceNavigation';
import { buildReceiptHtml } from './receiptPdf';
import { ReceiptPreview } from './ReceiptPreview';

export function ReceiptScreen({ invoiceId }: { invoiceId: string }) {
  const receipt = useLibraryQuery(getReceipt, invoiceId);
  const { sharePdf, error } = useSharePdf();
  const openWhatsApp = useOpenWhatsApp();
  if (!receipt) return <RecordNotFoundScreen title="Receipt" recordName="Invoice" />;

  const { student, fileName } = receipt;
  return (
    <Screen
      header={
        <Header
          title="Receipt"
          hasBackButton
          actions={
            <IconButton
              variant="header"
              icon={Pencil}
              label="Edit invoice"
              onPress={() => openInvoiceEditor(invoiceId)}
            />
          }
        />
      }
      footer={
        <Footer error={error}>
          {!student.isErased && (
            <Button
              variant="outline"
              icon={MessageCircle}
              label="WhatsApp"
              onPress={() => openWhatsApp(student.mobile, formatReceiptMessage(receipt))}
            />
          )}
          <Button
            variant="accent"
            icon={Share2}
            label="Share as PDF"
            onPress={() => sharePdf(() => ({ fileName, html: buildReceiptHtml(receipt) }))}
          />
        </Footer>
      }
    >
      <SyncBanner />
      <ReceiptPreview receipt={receipt} />
    </Screen>
  );
}
