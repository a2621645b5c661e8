import { useState } from 'react';

import { Button, SheetContent, Text } from '../../components';
import {
  FOLLOW_UP_PURPOSES,
  isReminderPending,
  type FollowUp,
  type TemplatePurpose,
} from '../../domain';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { useRecordContact } from '../messages/useContactActions';
import { ReminderSelection } from './ReminderSelection';
import { ReminderStep } from './ReminderStep';

interface ReminderRunProps {
  followUps: readonly FollowUp[];
  onFinished: () => void;
}

/** The content of the "Remind all" sheet: the choice of students, a step for each, and a result. */
export function ReminderRun({ followUps, onFinished }: ReminderRunProps) {
  const today = useToday();
  const recordContact = useRecordContact();
  const [studentIds, setStudentIds] = useState<string[] | null>(null);
  const [finishedStepCount, setFinishedStepCount] = useState(0);
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const [preferredTemplateIds, setPreferredTemplateIds] = useState<
    Partial<Record<TemplatePurpose, string>>
  >({});

  // A student who renews, pays or is reminded from another phone during the run drops out of it.
  const candidates = followUps.filter(
    ({ summary: { student } }) =>
      isReminderPending(student, today) || student.id === openedIds.at(-1),
  );
  if (!studentIds) return <ReminderSelection candidates={candidates} onStart={setStudentIds} />;

  const candidatesById = new Map(
    candidates.map((followUp) => [followUp.summary.student.id, followUp]),
  );
  const studentId = studentIds.slice(finishedStepCount).find((id) => candidatesById.has(id));
  const followUp = studentId && candidatesById.get(studentId);
  if (!followUp) return <ReminderResult openedCount={openedIds.length} onClose={onFinished} />;

  const stepIndex = studentIds.indexOf(studentId);
  const purpose = FOLLOW_UP_PURPOSES[followUp.reason];
  return (
    <ReminderStep
      key={studentId}
      followUp={followUp}
      stepIndex={stepIndex}
      stepCount={studentIds.length}
      preferredTemplateId={preferredTemplateIds[purpose]}
      onLanguageChange={() => setPreferredTemplateIds({})}
      onTemplateChange={(templateId) =>
        setPreferredTemplateIds({ ...preferredTemplateIds, [purpose]: templateId })
      }
      isOpened={openedIds.includes(studentId)}
      onOpened={() => {
        setOpenedIds([...openedIds, studentId]);
        return recordContact(studentId, 'reminder');
      }}
      onNext={() => setFinishedStepCount(stepIndex + 1)}
    />
  );
}

export function ReminderResult({
  openedCount,
  onClose,
}: {
  openedCount: number;
  onClose: () => void;
}) {
  return (
    <SheetContent
      title={t('followUp:result.title')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Text tone="secondary">
        {openedCount === 0
          ? t('followUp:result.none')
          : t('followUp:result.opened', { count: openedCount })}
      </Text>
    </SheetContent>
  );
}
