import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { Header, IconButton, StudentAvatar, Text } from '../../../components';
import { formatMobile, joinDetails, type Student } from '../../../domain';
import { openContactSheet } from '../../../hooks/studentSheets';
import { formatFullDate, getStudentName, t } from '../../../i18n';
import { spacing, type TextVariant } from '../../../theme';

function getNameVariant(name: string): TextVariant {
  if (name.length > 40) return 'rowTitle';
  return name.length > 20 ? 'subheading' : 'heading';
}

interface StudentHeaderProps {
  student: Student;
  canEdit: boolean;
  /** Absent for a member who has nothing in the menu. */
  onMenuPress?: () => void;
}

export function StudentHeader({ student, canEdit, onMenuPress }: StudentHeaderProps) {
  const { id: studentId, mobile, joinedOn, isErased } = student;
  const name = getStudentName(student);
  const actions = (
    <>
      <IconButton
        variant="header"
        icon={Phone}
        label={t('common:call')}
        onPress={() => openContactSheet({ studentId, channel: 'call' })}
      />
      <IconButton
        variant="header"
        icon={MessageCircle}
        label={t('common:whatsApp')}
        onPress={() => openContactSheet({ studentId, channel: 'whatsapp' })}
      />
      {canEdit && (
        <IconButton
          variant="header"
          icon={Pencil}
          label={t('students:detail.edit')}
          onPress={() => router.push(`/student/${studentId}/edit`)}
        />
      )}
      {onMenuPress && (
        <IconButton
          variant="header"
          icon={EllipsisVertical}
          label={t('students:detail.moreActions')}
          onPress={onMenuPress}
        />
      )}
    </>
  );
  return (
    <Header hasBackButton actions={!isErased && actions}>
      <View style={styles.profile}>
        <StudentAvatar student={student} size={56} />
        <View style={styles.texts}>
          <Text role="heading" variant={getNameVariant(name)} tone="onHeader">
            {name}
          </Text>
          <Text variant="secondary" tone="onHeaderSecondary" selectable>
            {joinDetails([
              formatMobile(mobile),
              student.exam,
              t('students:detail.joined', { date: formatFullDate(joinedOn) }),
            ])}
          </Text>
        </View>
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: -spacing.sm },
  texts: { flex: 1, gap: 2 },
});
