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
  type Student,
  type Template,
  type TemplatePurpose,
} from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { describeReminder } from './describeReminder';
import { fillMessage } from './fillMessage';
import { MobileChoice, type MobileField } from './MobileChoice';
import { listSeatlessTemplates } from './seatlessTemplates';
import { useOpenWhatsApp, useRecordContact } from './useContactActions';

interface WhatsAppChooserProps {
  student: Student;
  purpose?: TemplatePurpose;
  onOpened: () => void;
}

export function WhatsAppChooser({ student, purpose, onOpened }: WhatsAppChooserProps) {
  const { library, today } = useLibrary();
  const canSeeDues = useAccess('fees');
  const openWhatsApp = useOpenWhatsApp();
  const recordContact = useRecordContact();
  const [mobileField, setMobileField] = useState<MobileField>('mobile');
  const isOpeningRef = useRef(false);
  const choices = useLibraryQuery(getMessageChoices, {
    studentId: student.id,
    purpose,
    canSeeDues,
  });
  if (!choices) return null;
  const { values, unavailableTemplates } = choices;
  const templates = [
    ...listSeatlessTemplates(choices, library.studentLanguage),
    ...choices.templates,
  ];

  async function openChat(template?: Template) {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    const isOpened = await openWhatsApp(
      student[mobileField],
      template ? fillMessage(template, values) : '',
    );
    isOpeningRef.current = false;
    if (!isOpened) return;
    onOpened();
    if (!template || template.purpose === 'other') await recordContact(student.id, 'message');
    else if (isReminderPurpose(template.purpose)) await recordContact(student.id, 'reminder');
  }

  return (
    <SheetContent
      title={student.name}
      subtitle={t('messages:whatsAppTo', { mobile: formatMobile(student[mobileField]) })}
      leading={<StudentAvatar student={student} />}
      footer={
        <Button
          variant="outline"
          icon={MessageCircle}
          label={t('messages:writeOwn')}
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
      {templates.map((template) => (
        <Panel key={template.id} label={template.title} onPress={() => openChat(template)}>
          <Text>{fillMessage(template, values)}</Text>
        </Panel>
      ))}
      {templates.length === 0 && <Text tone="secondary">{t('messages:noneReady')}</Text>}
      {unavailableTemplates.length > 0 && (
        <SectionLabel tone="secondary">{t('messages:notAvailable')}</SectionLabel>
      )}
      {unavailableTemplates.map(({ template, reason }) => (
        <DetailRow
          key={template.id}
          label={template.title}
          value={t(`messages:unavailable.${reason}`)}
          tone="secondary"
        />
      ))}
    </SheetContent>
  );
}
