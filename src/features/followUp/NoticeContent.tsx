import { zodResolver } from '@hookform/resolvers/zod';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button, FormTextField, SheetContent, Text } from '../../components';
import {
  listNoticeRecipients,
  templateFieldsSchema,
  type Student,
  type StudentSummary,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import { NoticeRun } from './NoticeRun';

const noticeSchema = templateFieldsSchema.pick({ body: true });

interface NoticeContentProps {
  summaries: readonly StudentSummary[];
  onFinished: () => void;
  /** The choice of students. */
  children: ReactNode;
}

/** The content of the notice sheet: one text, for a WhatsApp group or for each student. */
export function NoticeContent({ summaries, onFinished, children }: NoticeContentProps) {
  const shareText = useShareText();
  const { library } = useLibrary();
  const [run, setRun] = useState<{ students: Student[]; text: string } | null>(null);
  const [error, setError] = useState<string | null>(null);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(noticeSchema),
    defaultValues: { body: '' },
  });
  const { isDirty } = useFormState({ control });
  const students = listNoticeRecipients(summaries);
  const addSignature = (body: string) => `${body}\n– ${library.name}`;

  // The share sheet does not say whether anything was sent, so the text stays for another try.
  const shareNotice = handleSubmit(async ({ body }) => {
    setError(null);
    reset({ body });
    if (!(await shareText(addSignature(body)))) setError(t('studentDetails:notice.failed'));
  });
  const startRun = handleSubmit(({ body }) => setRun({ students, text: addSignature(body) }));

  if (run) return <NoticeRun {...run} onFinished={onFinished} />;
  return (
    <SheetContent
      title={t('studentDetails:menu.notice')}
      isDirty={isDirty}
      error={error}
      footer={
        <>
          <Button
            variant="accent"
            icon={Share2}
            label={t('studentDetails:notice.share')}
            onPress={shareNotice}
          />
          <Button
            variant="outline"
            icon={MessageCircle}
            label={t('studentDetails:notice.sendEach', { studentCount: students.length })}
            disabled={students.length === 0}
            onPress={startRun}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="body"
        label={t('studentDetails:notice.text')}
        placeholder={t('studentDetails:notice.placeholder')}
        multiline
        autoFocus
      />
      {children}
      <Text variant="secondary">{t('studentDetails:notice.hint')}</Text>
    </SheetContent>
  );
}
