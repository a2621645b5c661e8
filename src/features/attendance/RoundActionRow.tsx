import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';

import { Button, IconButton, StudentListRow, Text } from '../../components';
import { formatRupees } from '../../domain';
import type { RoundAction } from '../../domain/attendance';
import { openCollectSheet, openContactSheet, openRenewSheet } from '../../hooks/studentSheets';
import { useAccess } from '../../hooks/useLibrary';
import { t } from '../../i18n';

function describeAction(action: RoundAction): string {
  switch (action.kind) {
    case 'late':
      return t('attendance:actions.late', { count: action.dayCount });
    case 'owing':
      return t('attendance:actions.owing', { amount: formatRupees(action.summary.duePaise) });
    case 'notSeen':
      return t('attendance:actions.notSeen', { dayCount: action.dayCount });
  }
}

/** A member who may not renew or collect can still call. */
function ActionButton({ action }: { action: RoundAction }) {
  const canRenew = useAccess('students');
  const canCollect = useAccess('fees');
  const { id: studentId, name } = action.summary.student;
  if (action.kind === 'late' && canRenew) {
    return (
      <Button
        compact
        variant="outline"
        label={t('attendance:actions.renew')}
        aria-label={t('seats:renewStudent', { name })}
        onPress={() => openRenewSheet({ studentId })}
      />
    );
  }
  if (action.kind === 'owing' && canCollect) {
    return (
      <Button
        compact
        variant="outline"
        label={t('attendance:actions.collect')}
        aria-label={t('attendance:actions.collectFrom', { name })}
        onPress={() => openCollectSheet({ studentId })}
      />
    );
  }
  return (
    <IconButton
      variant="tinted"
      icon={Phone}
      label={t('attendance:actions.call', { name })}
      onPress={() => openContactSheet({ studentId, channel: 'call' })}
    />
  );
}

export function RoundActionRow({ action }: { action: RoundAction }) {
  const { student, seatLabel } = action.summary;
  return (
    <StudentListRow
      student={student}
      actions={<ActionButton action={action} />}
      onPress={() => router.push(`/student/${student.id}`)}
    >
      <Text variant="secondary">
        {seatLabel !== '' && `${seatLabel} · `}
        <Text variant="secondaryStrong" tone={action.kind === 'notSeen' ? 'warning' : 'error'}>
          {describeAction(action)}
        </Text>
      </Text>
    </StudentListRow>
  );
}
