import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { Banner, Chip, ChipRow, FormTextField, Panel, Text } from '../../components';
import {
  addDaysToDate,
  hasPlaceholder,
  listUnknownPlaceholders,
  TEMPLATE_PLACEHOLDERS,
  type TemplateFields,
  type TemplatePlaceholder,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { fillMessage } from '../messages/fillMessage';

/** Returns `undefined` when every placeholder in `body` is known. */
export function describeUnknownPlaceholders(body: string): string | undefined {
  const placeholders = listUnknownPlaceholders(body);
  if (placeholders.length === 0) return undefined;
  return t('templates:unknownPlaceholders', { placeholders: placeholders.join(', ') });
}

export function TemplateBodyEditor({ form }: { form: UseFormReturn<TemplateFields> }) {
  const { library, today } = useLibrary();
  const body = useWatch({ control: form.control, name: 'body' });
  const selectionRef = useRef<{ start: number; end: number } | null>(null);
  const hasFieldError = useFormState({ control: form.control }).errors.body !== undefined;
  const unknownPlaceholderText = describeUnknownPlaceholders(body);
  const isUpiIdMissing = library.upiId === '' && hasPlaceholder(body, 'upi');
  const previewText = fillMessage(
    { body: body.trim(), purpose: 'other' },
    {
      name: t('templates:preview.name'),
      seat: 'S12',
      due: 300_00,
      end_date: addDaysToDate(today, library.expiringDays),
      library: library.name,
      upi: library.upiId || undefined,
    },
  );

  function insertPlaceholder(placeholder: TemplatePlaceholder) {
    const { start, end } = selectionRef.current ?? { start: body.length, end: body.length };
    const textBeforeCaret = `${body.slice(0, start)}{${placeholder}}`;
    selectionRef.current = { start: textBeforeCaret.length, end: textBeforeCaret.length };
    form.setValue('body', textBeforeCaret + body.slice(end), {
      shouldDirty: true,
      shouldValidate: hasFieldError,
    });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="body"
        label={t('templates:field.body')}
        multiline
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      {unknownPlaceholderText && !hasFieldError ? (
        <Banner tone="warning" message={unknownPlaceholderText} />
      ) : null}
      <ChipRow>
        {TEMPLATE_PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            icon={Plus}
            label={t(`templates:placeholder.${placeholder}`)}
            aria-label={t('templates:insert', { label: t(`templates:placeholder.${placeholder}`) })}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ChipRow>
      <Panel label={t('templates:preview')} trailing={t('templates:preview.note')}>
        <Text tone={previewText ? 'default' : 'secondary'}>
          {previewText || t('templates:preview.empty')}
        </Text>
      </Panel>
      {isUpiIdMissing && <Banner tone="warning" message={t('templates:needsUpiId')} />}
    </>
  );
}
