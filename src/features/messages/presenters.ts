import type { MESSAGE_MUTATIONS } from '../../domain';
import { t } from '../../i18n';
import { createFormCorrection } from '../syncStatus/presenterParts';
import type { ActivityContext, Presenters } from '../syncStatus/presenterTypes';

function getTemplateTitle({ view, details }: ActivityContext): string {
  return view.getRecord('templates', details.recordId)?.title ?? '';
}

const MESSAGE_PRESENTERS: Presenters<typeof MESSAGE_MUTATIONS> = {
  recordReminder: {
    icon: 'student',
    describeEntry: ({ kind }, { name }) => ({
      title: t(`messageMutations:recordReminder.${kind === 'call' ? 'call' : 'entry'}`, { name }),
    }),
    getActivityTitle: ({ name }) => t('messageMutations:recordReminder.activity', { name }),
    findCorrection: () => null,
  },
  addTemplate: {
    icon: 'setup',
    describeEntry: ({ title, body }) => ({
      title: t('messageMutations:addTemplate.entry', { title }),
      details: [body],
    }),
    getActivityTitle: (context) =>
      t('messageMutations:addTemplate.activity', { title: getTemplateTitle(context) }),
    findCorrection: (_input, context) => createFormCorrection('/template', context),
  },
  editTemplate: {
    icon: 'setup',
    describeEntry: ({ changes }) => ({
      title: t('messageMutations:editTemplate.entry'),
      details: [changes.title, changes.body],
    }),
    getActivityTitle: (context) =>
      t('messageMutations:editTemplate.activity', { title: getTemplateTitle(context) }),
    findCorrection: ({ templateId }, context) =>
      createFormCorrection(`/template?templateId=${templateId}`, context),
  },
  deleteTemplate: {
    icon: 'setup',
    describeEntry: () => ({ title: t('messageMutations:deleteTemplate.entry') }),
    getActivityTitle: () => t('messageMutations:deleteTemplate.activity'),
    findCorrection: () => null,
  },
};

export const MESSAGE_PRESENTATION = { presenters: MESSAGE_PRESENTERS, exportSheets: [] };
