import { Button } from '../../components';
import type { Student } from '../../domain';
import { openCollectSheet, openRenewSheet } from '../../hooks/studentSheets';
import { getStudentName, t } from '../../i18n';

export function RenewButton({ student }: { student: Student }) {
  return (
    <Button
      compact
      variant="outline"
      label={t('common:renew')}
      aria-label={t('followUp:renewStudent', { name: student.name })}
      onPress={() => openRenewSheet({ studentId: student.id })}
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
