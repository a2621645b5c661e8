import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  Banner,
  Bar,
  Button,
  ChipGroup,
  Panel,
  SheetContent,
  StudentAvatar,
  Text,
} from '../../components';
import { FOLLOW_UP_PURPOSES, getMessageChoices, joinDetails, type FollowUp } from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { MobileChoice, type MobileField } from '../messages/MobileChoice';
import { useOpenWhatsApp } from '../messages/useContactActions';
import { FOLLOW_UP_REASON_LABELS } from './followUpLabels';

interface ReminderStepProps {
  followUp: FollowUp;
  stepIndex: number;
  stepCount: number;
  /** The template last chosen for this purpose, such as the Hindi one. */
  preferredTemplateId?: string;
  onTemplateChange: (templateId: string) => void;
  isOpened: boolean;
  onOpened: () => Promise<void>;
  onNext: () => void;
}

export function ReminderStep({
  followUp: { reason, summary },
  stepIndex,
  stepCount,
  preferredTemplateId,
  onTemplateChange,
  isOpened,
  onOpened,
  onNext,
}: ReminderStepProps) {
  const { student } = summary;
  const { view, today } = useLibrary();
  const canSeeDues = useAccess('fees');
  const openWhatsApp = useOpenWhatsApp();
  const [mobileField, setMobileField] = useState<MobileField>('mobile');
  const purpose = FOLLOW_UP_PURPOSES[reason];
  const messages = getMessageChoices(view, today, {
    studentId: student.id,
    canSeeDues,
  }).messages.filter(({ template }) => template.purpose === purpose);
  const message =
    messages.find(({ template }) => template.id === preferredTemplateId) ?? messages[0];

  useEffect(() => {
    if (!isOpened) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') onNext();
    });
    return () => subscription.remove();
  }, [isOpened, onNext]);

  async function handleOpen() {
    if (await openWhatsApp(student[mobileField], message?.text ?? '')) await onOpened();
  }

  return (
    <SheetContent
      title={student.name}
      subtitle={joinDetails([`${stepIndex + 1} of ${stepCount}`, FOLLOW_UP_REASON_LABELS[reason]])}
      leading={<StudentAvatar student={student} />}
      footer={
        <>
          <Button
            variant="accent"
            icon={MessageCircle}
            label="Open WhatsApp"
            disabled={isOpened}
            onPress={handleOpen}
          />
          <Button variant="outline" label={isOpened ? 'Next' : 'Skip'} onPress={onNext} />
        </>
      }
    >
      <Bar fraction={(stepIndex + 1) / stepCount} color="accent" />
      <MobileChoice student={student} value={mobileField} onChange={setMobileField} />
      {messages.length > 1 && (
        <ChipGroup
          label="Template"
          options={messages.map(({ template }) => ({ value: template.id, label: template.title }))}
          value={message?.template.id}
          onChange={onTemplateChange}
        />
      )}
      {message ? (
        <Panel label="Message">
          <Text>{message.text}</Text>
        </Panel>
      ) : (
        <Banner message="No template fits this student, so WhatsApp opens with an empty message." />
      )}
      <Text variant="secondary">
        Tap Send in WhatsApp, then come back here for the next student.
      </Text>
    </SheetContent>
  );
}
