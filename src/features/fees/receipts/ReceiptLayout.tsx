import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { Button, Footer, Screen, SyncBanner } from '../../../components';
import { t } from '../../../i18n';
import { useSharePdf } from '../../../shared/documents/useSharePdf';
import { useOpenWhatsApp } from '../../messages/useContactActions';
import { formatReceiptMessage, type Receipt } from './receipt';
import { buildReceiptHtml } from './receiptPdf';
import { ReceiptPreview } from './ReceiptPreview';

interface ReceiptLayoutProps {
  header: ReactNode;
  receipt: Receipt;
  /** Shown above the preview. */
  children?: ReactNode;
}

/** A receipt's preview, with the buttons that send it. */
export function ReceiptLayout({ header, receipt, children }: ReceiptLayoutProps) {
  const { sharePdf, error } = useSharePdf();
  const openWhatsApp = useOpenWhatsApp();
  const { student, fileName } = receipt;
  return (
    <Screen
      header={header}
      footer={
        <Footer error={error}>
          {!student.isErased && (
            <Button
              variant="outline"
              icon={MessageCircle}
              label={t('common:whatsApp')}
              onPress={() => openWhatsApp(student.mobile, formatReceiptMessage(receipt))}
            />
          )}
          <Button
            variant="accent"
            icon={Share2}
            label={t('fees:receipt.sharePdf')}
            onPress={() => sharePdf(() => ({ fileName, html: buildReceiptHtml(receipt) }))}
          />
        </Footer>
      }
    >
      <SyncBanner />
      {children}
      <ReceiptPreview receipt={receipt} />
    </Screen>
  );
}
