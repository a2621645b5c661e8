import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Banner,
  Button,
  Footer,
  FormChipGroup,
  FormScreen,
  FormTextField,
  Header,
  IconButton,
  NotFoundState,
  Screen,
  SectionLabel,
  useConfirm,
  useSnackbar,
} from '../../components';
import {
  describeRejection,
  pickChangedFields,
  TEMPLATE_PURPOSES,
  templateFieldsSchema,
  type Mutation,
  type Template,
  type TemplateFields,
} from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLibrary } from '../../hooks/useLibrary';
import { useSaveMutation } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import type { QueueEntry, RejectedEntry } from '../../sync';
import { describeUnknownPlaceholders, TemplateBodyEditor } from './TemplateBodyEditor';
import { TEMPLATE_PURPOSE_LABELS } from './templatePurposeLabels';

const templateFormSchema = templateFieldsSchema.superRefine(({ body }, context) => {
  const message = describeUnknownPlaceholders(body);
  if (message) context.addIssue({ code: 'custom', path: ['body'], message });
});

const PURPOSE_OPTIONS = TEMPLATE_PURPOSES.map((value) => ({
  value,
  label: TEMPLATE_PURPOSE_LABELS[value],
}));

interface TemplateFormScreenProps {
  templateId?: string;
  correctedMutationId?: string;
}

export function TemplateFormScreen({ templateId, correctedMutationId }: TemplateFormScreenProps) {
  const { view } = useLibrary();
  const rejectedEntry = useCorrectedEntry(correctedMutationId);
  const entry = rejectedEntry?.entry;
  const editedId = entry?.type === 'editTemplate' ? entry.input.templateId : templateId;
  // Kept from the opening, so that a deletion on another phone does not discard what was typed.
  const [template] = useState(() => view.tables.templates.getRecord(editedId));

  if (editedId && !template && !rejectedEntry) {
    return (
      <Screen header={<Header title="Edit template" hasBackButton />}>
        <NotFoundState title="Template not found" />
      </Screen>
    );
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
  const { view, today } = useLibrary();
  const { generateId } = useServices();
  const saveMutation = useSaveMutation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const entry = rejectedEntry?.entry;
  const [newId] = useState(() => (entry?.type === 'addTemplate' ? entry.input.id : generateId()));
  const [saveError, setSaveError] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: getDefaultValues(template, entry),
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(mutation: Mutation, successMessage: string) {
    const result = await saveMutation(mutation, { replacedMutationId: entry?.mutationId });
    if (!result.isAccepted) return setSaveError(result.message);
    showSnackbar(successMessage);
    leaveScreen();
  }

  const handleSave = form.handleSubmit((fields) =>
    saveAndLeave(
      template
        ? {
            type: 'editTemplate',
            input: { templateId: template.id, changes: pickChangedFields(template, fields) },
          }
        : { type: 'addTemplate', input: { id: newId, ...fields } },
      `Template “${fields.title}” saved`,
    ),
  );

  async function deleteTemplate({ id, title }: Template) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${title}”?`,
      message: 'It is removed for everyone in this library. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveAndLeave(
      { type: 'deleteTemplate', input: { templateId: id } },
      `Template “${title}” deleted`,
    );
  }

  return (
    <FormScreen
      header={
        <Header
          title={template ? 'Edit template' : 'Add template'}
          hasBackButton
          actions={
            template && (
              <IconButton
                variant="header"
                icon={Trash2}
                label="Delete template"
                onPress={() => deleteTemplate(template)}
              />
            )
          }
        />
      }
      footer={
        <Footer error={saveError}>
          <Button variant="accent" label="Save template" onPress={handleSave} />
        </Footer>
      }
    >
      {rejectedEntry && (
        <Banner tone="error" message={describeRejection(rejectedEntry.rejection, view, today)} />
      )}
      <FormTextField control={form.control} name="title" label="Title" />
      <TemplateBodyEditor form={form} />
      <SectionLabel>Suggest it for</SectionLabel>
      <FormChipGroup
        control={form.control}
        name="purpose"
        label="Suggest it for"
        options={PURPOSE_OPTIONS}
      />
    </FormScreen>
  );
}
