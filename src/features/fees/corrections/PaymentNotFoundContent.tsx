import { Button, SheetContent, Text } from '../../../components';
import { t } from '../../../i18n';

/** Replaces the form of a sheet whose payment the server has since refused. */
export function PaymentNotFoundContent({ onClose }: { onClose: () => void }) {
  return (
    <SheetContent
      title={t('fees:paymentNotFound')}
      footer={<Button variant="outline" label={t('common:close')} onPress={onClose} />}
    >
      <Text tone="secondary">{t('rejections:notFound.payments')}</Text>
    </SheetContent>
  );
}
