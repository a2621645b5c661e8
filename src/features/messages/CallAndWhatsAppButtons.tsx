import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components';
import { t } from '../../i18n';

interface CallAndWhatsAppButtonsProps {
  /** The student or the person who enquired. */
  name: string;
  onCall: () => void;
  onWhatsApp: () => void;
}

export function CallAndWhatsAppButtons({ name, onCall, onWhatsApp }: CallAndWhatsAppButtonsProps) {
  return (
    <View style={styles.row}>
      <IconButton
        variant="tinted"
        icon={Phone}
        label={t('messages:callStudent', { name })}
        onPress={onCall}
      />
      <IconButton
        variant="tinted"
        tone="success"
        icon={MessageCircle}
        label={t('messages:whatsAppStudent', { name })}
        onPress={onWhatsApp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
