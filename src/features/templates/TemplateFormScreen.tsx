import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import {
  Button,
  CorrectionBanner,
  Footer,
  FormChipGroup,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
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
import { useLibraryQuery } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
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
  // Kept from the opening, so that a deletion on another phone does not discard what was typed.
  const [template] = useState(useLibraryQuery(getTemplate, editedId));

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
  const { generateId } = useServices();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const entry = rejectedEntry?.entry;
  const [newId] = useState(() => (entry?.type === 'addTemplate' ? entry.input.id : generateId()));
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
    <FormScreen
      header={
        <Header
          title={t(template ? 'templates:edit' : 'templates:add')}
          hasBackButton
          actions={
            template && (
              <IconButton
                variant="header"
                icon={Trash2}
                label={t('templates:delete')}
                onPress={() => deleteTemplate(template)}
              />
            )
          }
        />
      }
      footer={
        <Footer error={saveError}>
          <Button variant="accent" label={t('templates:save')} onPress={handleSave} />
        </Footer>
      }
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
    </FormScreen>
  );
}
