import type { Language, MessageChoices, Template } from '../../domain';
import { runInLanguage, t } from '../../i18n';

/** The purposes whose starter templates name the seat. */
const SEAT_PURPOSES = ['expiring', 'welcome'] as const;

/** Built-in messages, for an unreserved student whose library's templates all name a seat. */
export function listSeatlessTemplates(
  { templates, unavailableTemplates }: MessageChoices,
  language: Language,
): Template[] {
  return SEAT_PURPOSES.filter(
    (purpose) =>
      unavailableTemplates.some(
        ({ template, reason }) => template.purpose === purpose && reason === 'seat',
      ) && !templates.some((template) => template.purpose === purpose),
  ).map((purpose) => ({
    id: purpose,
    sequenceNumber: null,
    purpose,
    title: t(`messages:standardTitle.${purpose}`),
    body: runInLanguage(language, () => t(`messages:standard.${purpose}`)),
  }));
}
