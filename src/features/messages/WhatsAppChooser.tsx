import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, useState } from 'react';

import {
  Banner,
  Button,
  DetailRow,
  Panel,
  SectionLabel,
  SheetContent,
  StudentAvatar,
  Text,
} from '../../components';
import {
  formatMobile,
  getMessageChoices,
  isRemindedOn,
  isReminderPurpose,
  type FilledMessage,
  type Student,
  type TemplatePurpose,
  type UnavailableReason,
} from '../../domain';
import { useAccess, useLibrary } from '../../hooks/useLibrary';
import { describeReminder } from './describeReminder';
import { MobileChoice, type MobileField } from './MobileChoice';
import { useOpenWhatsApp, useRecordReminder } from './useContactActions';

const UNAVAILABLE_REASON_TEXTS: Record<UnavailableReason, string> = {
  name: 'Needs a name',
  seat: 'Needs a seat',
  due: 'Needs access to fees',
  end_date: 'Needs a membership',
  library: 'Needs the library’s name',
  upi: 'Needs the library’s UPI ID',
  nothingDue: 'Nothing is due',
  notEnded: 'Has not ended',
  alreadyEnded: 'Has already ended',
  unknownPlaceholder: 'Has an unknown placeholder',
};

interface WhatsAppChooserProps {
  student: Student;
  purpose?: TemplatePurpose;
  onOpened: () => void;
}

export function WhatsAppChooser({ student, purpose, onOpened }: WhatsAppChooserProps) {
  const { view, library, today } = useLibrary();
  const canSeeDues = useAccess('fees');
  const openWhatsApp = useOpenWhatsApp();
  const recordReminder = useRecordReminder();
  const [mobileField, setMobileField] = useState<MobileField>('mobile');
  const isOpeningRef = useRef(false);
  const { messages, unavailableTemplates } = getMessageChoices(view, today, {
    studentId: student.id,
    purpose,
    canSeeDues,
  });

  async function openChat(message?: FilledMessage) {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    const isOpened = await openWhatsApp(student[mobileField], message?.text ?? '');
    isOpeningRef.current = false;
    if (!isOpened) return;
    onOpened();
    if (message && isReminderPurpose(message.template.purpose)) await recordReminder(student.id);
  }

  return (
    <SheetContent
      title={student.name}
      subtitle={`WhatsApp to ${formatMobile(student[mobileField])}`}
      leading={<StudentAvatar student={student} />}
      footer={
        <Button
          variant="outline"
          icon={MessageCircle}
          label="Write my own message"
          onPress={() => openChat()}
        />
      }
    >
      <MobileChoice student={student} value={mobileField} onChange={setMobileField} />
      {student.lastReminder && (
        <Banner
          tone={isRemindedOn(student, today) ? 'warning' : 'info'}
          message={describeReminder(student.lastReminder, library, today)}
        />
      )}
      {messages.map((message) => (
        <Panel
          key={message.template.id}
          label={message.template.title}
          onPress={() => openChat(message)}
        >
          <Text>{message.text}</Text>
        </Panel>
      ))}
      {messages.length === 0 && (
        <Text tone="secondary">There is no ready message for this student.</Text>
      )}
      {unavailableTemplates.length > 0 && (
        <SectionLabel tone="secondary">Not available</SectionLabel>
      )}
      {unavailableTemplates.map(({ template, reason }) => (
        <DetailRow
          key={template.id}
          label={template.title}
          value={UNAVAILABLE_REASON_TEXTS[reason]}
          tone="secondary"
        />
      ))}
    </SheetContent>
  );
}
