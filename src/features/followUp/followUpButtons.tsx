import { router } from 'expo-router';

import { Button } from '../../components';
import type { Student } from '../../domain';
import { openCollectSheet } from '../../hooks/studentSheets';
import { getStudentName, t } from '../../i18n';

export function RenewButton({ student }: { student: Student }) {
  return (
    <Button
      compact
      variant="outline"
      label={t('common:renew')}
      aria-label={t('followUp:renewStudent', { name: student.name })}
      onPress={() => router.push(`/student/${student.id}/renew`)}
    />
  );
}

export function CollectButton({ student }: { student: Student }) {
  return (
    <Button
      compact
      variant="outline"
      label={t('common:collect')}
      aria-label={t('followUp:collectFromStudent', { name: getStudentName(student) })}
      onPress={() => openCollectSheet({ studentId: student.id })}
    />
  );
}
