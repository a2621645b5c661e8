import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import {
  CorrectionBanner,
  FormChipGroup,
  FormTextField,
  RecordNotFoundScreen,
  SectionLabel,
  useConfirm,
  useSnackbar,
} from '../../components';
import {
  getTemplate,
  pickChangedFields,
  TEMPLATE_PURPOSES,
  templateFieldsSchema,
  type Mutation,
  type Template,
  type TemplateFields,
} from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useQuerySnapshot } from '../../hooks/useQuerySnapshot';
import { useRecordId } from '../../hooks/useRecordId';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { RecordFormScreen } from '../../shared/forms/RecordFormScreen';
import type { QueueEntry, RejectedEntry } from '../../sync';
import { describeUnknownPlaceholders, TemplateBodyEditor } from './TemplateBodyEditor';

const templateFormSchema = templateFieldsSchema.superRefine(({ body }, context) => {
  const message = describeUnknownPlaceholders(body);
  if (message) context.addIssue({ code: 'custom', path: ['body'], message });
});

interface TemplateFormScreenProps {
  templateId?: string;
  correctedMutationId?: string;
}

export function TemplateFormScreen({ templateId, correctedMutationId }: TemplateFormScreenProps) {
  const rejectedEntry = useCorrectedEntry(correctedMutationId);
  const entry = rejectedEntry?.entry;
  const editedId = entry?.type === 'editTemplate' ? entry.input.templateId : templateId;
  // A snapshot, so that a deletion on another phone does not discard what was typed.
  const { snapshot: template } = useQuerySnapshot(getTemplate, editedId);

  if (editedId && !template && !rejectedEntry) {
    return <RecordNotFoundScreen title={t('templates:edit')} recordName="Template" />;
  }
  return <TemplateForm template={template} rejectedEntry={rejectedEntry} />;
}

function getDefaultValues(template?: Template, entry?: QueueEntry): TemplateFields {
  const {
    title = '',
    body = '',
    purpose = 'other',
  } = {
    ...template,
    ...(entry?.type === 'addTemplate' && entry.input),
    ...(entry?.type === 'editTemplate' && entry.input.changes),
  };
  return { title, body, purpose };
}

interface TemplateFormProps {
  template?: Template;
  rejectedEntry?: RejectedEntry;
}

function TemplateForm({ template, rejectedEntry }: TemplateFormProps) {
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const entry = rejectedEntry?.entry;
  const newId = useRecordId(entry?.type === 'addTemplate' ? entry.input.id : undefined);
  const { saveForm, saveError } = useFormSave(rejectedEntry);
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: getDefaultValues(template, entry),
  });
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function saveAndLeave(mutation: Mutation, successMessage: string) {
    if (!(await saveForm(mutation))) return;
    showSnackbar(successMessage);
    leaveScreen();
  }

  const handleSave = form.handleSubmit((fields) =>
    saveAndLeave(
      template
        ? {
            type: 'editTemplate',
            input: {
              templateId: template.id,
              changes: pickChangedFields(template, fields),
              expectedTemplate: pickChangedFields(fields, getDefaultValues(template)),
            },
          }
        : { type: 'addTemplate', input: { id: newId, ...fields } },
      t('templates:saved', { title: fields.title }),
    ),
  );

  async function deleteTemplate({ id, title }: Template) {
    const isConfirmed = await requestConfirmation({
      title: t('templates:confirmDelete.title', { title }),
      message: t('templates:confirmDelete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveAndLeave(
      { type: 'deleteTemplate', input: { templateId: id } },
      t('templates:deleted', { title }),
    );
  }

  return (
    <RecordFormScreen
      title={t(template ? 'templates:edit' : 'templates:add')}
      saveAction={{ label: t('templates:save'), onPress: handleSave }}
      deleteAction={
        template && { label: t('templates:delete'), onPress: () => deleteTemplate(template) }
      }
      error={saveError}
    >
      <CorrectionBanner correctedEntry={rejectedEntry} />
      <FormTextField control={form.control} name="title" label={t('templates:field.title')} />
      <TemplateBodyEditor form={form} />
      <SectionLabel>{t('templates:field.purpose')}</SectionLabel>
      <FormChipGroup
        control={form.control}
        name="purpose"
        label={t('templates:field.purpose')}
        options={TEMPLATE_PURPOSES.map((value) => ({
          value,
          label: t(`templates:purpose.${value}`),
        }))}
      />
    </RecordFormScreen>
  );
}
