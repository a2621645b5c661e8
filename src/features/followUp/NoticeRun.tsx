import { useState } from 'react';

import { Bar, Panel, SheetContent, StudentAvatar, Text } from '../../components';
import type { Student } from '../../domain';
import { t } from '../../i18n';
import { useOpenWhatsApp } from '../messages/useContactActions';
import { ReminderResult } from './ReminderRun';
import { RunStepButtons } from './RunStepButtons';

interface NoticeRunProps {
  students: readonly Student[];
  text: string;
  onFinished: () => void;
}

/** Opens WhatsApp for one student after another. It records no contact, so reminders stay due. */
export function NoticeRun({ students, text, onFinished }: NoticeRunProps) {
  const openWhatsApp = useOpenWhatsApp();
  const [stepIndex, setStepIndex] = useState(0);
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const student = students[stepIndex];
  if (!student) return <ReminderResult openedCount={openedIds.length} onClose={onFinished} />;
  const { id, name, mobile } = student;

  async function handleOpen() {
    if (await openWhatsApp(mobile, text)) setOpenedIds([...openedIds, id]);
  }

  return (
    <SheetContent
      key={id}
      title={name}
      subtitle={t('followUp:step.position', {
        stepNumber: stepIndex + 1,
        stepCount: students.length,
      })}
      leading={<StudentAvatar student={student} />}
      isDirty
      footer={
        <RunStepButtons
          isOpened={openedIds.includes(id)}
          onOpen={handleOpen}
          onNext={() => setStepIndex(stepIndex + 1)}
        />
      }
    >
      <Bar fraction={(stepIndex + 1) / students.length} color="accent" />
      <Panel label={t('studentDetails:notice.text')}>
        <Text>{text}</Text>
      </Panel>
      <Text variant="secondary">{t('followUp:step.hint')}</Text>
    </SheetContent>
  );
}
