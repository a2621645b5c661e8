import { useState } from 'react';

import { Bar, ChipGroup, Panel, SheetContent, StudentAvatar, Text } from '../../components';
import {
  FOLLOW_UP_PURPOSES,
  getMessageChoices,
  getTemplateLanguage,
  joinDetails,
  type FollowUp,
  type Language,
} from '../../domain';
import { useAccess, useLibrary, useLibraryQuery } from '../../hooks/useLibrary';
import { useAccount, usePreferences } from '../../hooks/useSession';
import { runInLanguage, t } from '../../i18n';
import { fillMessage } from '../messages/fillMessage';
import { MobileChoice, type MobileField } from '../messages/MobileChoice';
import { useOpenWhatsApp } from '../messages/useContactActions';
import { listLanguageOptions } from '../settings/languageOptions';
import { RunStepButtons } from './RunStepButtons';

/** Stands for the built-in reminder, which is always true and exists in every language. */
const STANDARD_TEMPLATE_ID = 'standard';

interface ReminderStepProps {
  followUp: FollowUp;
  stepIndex: number;
  stepCount: number;
  /** The template last chosen for this purpose. */
  preferredTemplateId?: string;
  onTemplateChange: (templateId: string) => void;
  onLanguageChange: () => void;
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
  onLanguageChange,
  isOpened,
  onOpened,
  onNext,
}: ReminderStepProps) {
  const { student } = summary;
  const { studentLanguage } = useLibrary().library;
  const { preferences } = useAccount();
  const language = usePreferences((state) => state.reminderLanguage) ?? studentLanguage;
  const canSeeDues = useAccess('fees');
  const openWhatsApp = useOpenWhatsApp();
  const [mobileField, setMobileField] = useState<MobileField>('mobile');
  const purpose = FOLLOW_UP_PURPOSES[reason];
  const choices = useLibraryQuery(getMessageChoices, {
    studentId: student.id,
    purpose,
    language,
    canSeeDues,
  });

  if (!choices) return null;
  const standardTemplate = {
    id: STANDARD_TEMPLATE_ID,
    title: t('followUp:step.standard'),
    purpose,
    body: runInLanguage(language, () => t(`messages:standard.${purpose}`)),
  };
  const templates = [
    ...choices.templates.filter(({ body }) => getTemplateLanguage(body) === language),
    standardTemplate,
  ];
  const template =
    templates.find(({ id }) => id === preferredTemplateId) ??
    templates.find((candidate) => candidate.purpose === purpose) ??
    standardTemplate;
  const messageText = fillMessage(template, choices.values);

  function changeLanguage(nextLanguage: Language) {
    preferences.setReminderLanguage(nextLanguage);
    onLanguageChange();
  }

  async function handleOpen() {
    if (await openWhatsApp(student[mobileField], messageText)) await onOpened();
  }

  return (
    <SheetContent
      title={student.name}
      subtitle={joinDetails([
        t('followUp:step.position', { stepNumber: stepIndex + 1, stepCount }),
        t(`followUp:reason.${reason}`),
      ])}
      leading={<StudentAvatar student={student} />}
      footer={<RunStepButtons isOpened={isOpened} onOpen={handleOpen} onNext={onNext} />}
    >
      <Bar fraction={(stepIndex + 1) / stepCount} color="accent" />
      <MobileChoice student={student} value={mobileField} onChange={setMobileField} />
      <ChipGroup
        label={t('followUp:step.language')}
        options={listLanguageOptions()}
        value={language}
        onChange={changeLanguage}
      />
      <Panel label={t('followUp:step.message')}>
        <Text>{messageText}</Text>
      </Panel>
      {templates.length > 1 && (
        <ChipGroup
          label={t('followUp:step.template')}
          options={templates.map(({ id, title }) => ({ value: id, label: title }))}
          value={template.id}
          onChange={onTemplateChange}
        />
      )}
      <Text variant="secondary">{t('followUp:step.hint')}</Text>
    </SheetContent>
  );
}
