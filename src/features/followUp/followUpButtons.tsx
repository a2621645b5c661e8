import { router } from 'expo-router';

import { Button } from '../../components';
import type { Student } from '../../domain';
import { openCollectSheet } from '../../hooks/studentSheets';

export function RenewButton({ student }: { student: Student }) {
  return (
    <Button
      compact
      variant="outline"
      label="Renew"
      aria-label={`Renew ${student.name}`}
      onPress={() => router.push(`/student/${student.id}/renew`)}
    />
  );
}

export function CollectButton({ student }: { student: Student }) {
  return (
    <Button
      compact
      variant="outline"
      label="Collect"
      aria-label={`Collect from ${student.name}`}
      onPress={() => openCollectSheet({ studentId: student.id })}
    />
  );
}
