import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Banner, Icon, ListRow, Panel, ScrollToFieldContext, Text } from '../../components';
import { buildUpiUrl, formatRupees } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { runInLanguage, t } from '../../i18n';
import { qrCodeColors, spacing } from '../../theme';

const QR_CODE_SIZE = 216;
const QUIET_ZONE_SIZE = 20;

interface UpiQrPanelProps {
  amountPaise: number;
  studentName: string;
}

export function UpiQrPanel({ amountPaise, studentName }: UpiQrPanelProps) {
  const { upiId, name: payeeName, studentLanguage } = useLibrary().library;
  const isOwner = useAccess('owner');
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollToField = useContext(ScrollToFieldContext);
  const codeRef = useRef<View>(null);
  const amountText = formatRupees(amountPaise);

  const note = runInLanguage(studentLanguage, () => t('fees:upi.note', { name: studentName }));

  function toggleQrCode() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  if (upiId === '') {
    if (!isOwner) return null;
    return <Banner message={t('fees:upi.missingId')} />;
  }
  return (
    <Panel style={styles.panel}>
      <ListRow
        title={t(isExpanded ? 'fees:upi.hide' : 'fees:upi.show', { amount: amountText })}
        subtitle={t('fees:upi.payee', { upiId })}
        leading={<Icon icon={QrCodeIcon} size={32} />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        onPress={toggleQrCode}
      />
      {isExpanded && (
        <View ref={codeRef} onLayout={() => scrollToField?.(codeRef.current)} style={styles.code}>
          <View accessible role="img" aria-label={t('fees:upi.codeLabel', { amount: amountText })}>
            <QRCode
              value={buildUpiUrl({ upiId, payeeName, amountPaise, note })}
              size={QR_CODE_SIZE}
              quietZone={QUIET_ZONE_SIZE}
              color={qrCodeColors.foreground}
              backgroundColor={qrCodeColors.background}
            />
          </View>
          <Text variant="secondary" align="center">
            {t('fees:upi.recordAfter')}
          </Text>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 0 },
  code: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
});
