import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components';
import type { Student, TemplatePurpose } from '../../domain';
import { openContactSheet } from '../../hooks/studentSheets';
import { t } from '../../i18n';

interface ContactButtonsProps {
  student: Pick<Student, 'id' | 'name' | 'mobile'>;
  /** The kind of template that WhatsApp's chooser lists first. */
  purpose?: TemplatePurpose;
}

/** Renders nothing for a student whose details were erased. */
export function ContactButtons({ student, purpose }: ContactButtonsProps) {
  if (student.mobile === '') return null;
  return (
    <View style={styles.row}>
      <IconButton
        variant="tinted"
        icon={Phone}
        label={t('messages:callStudent', { name: student.name })}
        onPress={() => openContactSheet({ studentId: student.id, channel: 'call' })}
      />
      <IconButton
        variant="tinted"
        tone="success"
        icon={MessageCircle}
        label={t('messages:whatsAppStudent', { name: student.name })}
        onPress={() => openContactSheet({ studentId: student.id, channel: 'whatsapp', purpose })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
