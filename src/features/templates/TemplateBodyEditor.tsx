import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Banner, Chip, ChipRow, FormTextField, Panel, Text } from '../../components';
import {
  addDaysToDate,
  hasPlaceholder,
  listUnknownPlaceholders,
  renderTemplate,
  TEMPLATE_PLACEHOLDERS,
  type TemplateFields,
  type TemplatePlaceholder,
} from '../../domain';
import { useLibrary } from '../../hooks/useLibrary';
import { formatFullDate } from '../../i18n';

const PLACEHOLDER_LABELS: Record<TemplatePlaceholder, string> = {
  name: 'Name',
  seat: 'Seat',
  due: 'Due',
  end_date: 'End date',
  library: 'Library',
  upi: 'UPI ID',
};

/** Returns `undefined` when every placeholder in `body` is known. */
export function describeUnknownPlaceholders(body: string): string | undefined {
  const placeholders = listUnknownPlaceholders(body);
  if (placeholders.length === 0) return undefined;
  return `Baithak cannot fill in ${placeholders.join(', ')}. Use one of the buttons below instead.`;
}

export function TemplateBodyEditor({ form }: { form: UseFormReturn<TemplateFields> }) {
  const { library, today } = useLibrary();
  const body = useWatch({ control: form.control, name: 'body' });
  const selectionRef = useRef<{ start: number; end: number } | null>(null);
  const hasFieldError = form.formState.errors.body !== undefined;
  const unknownPlaceholderText = describeUnknownPlaceholders(body);
  const previewText = renderTemplate(body.trim(), {
    name: 'Student Name',
    seat: 'S12',
    due: '₹300',
    end_date: formatFullDate(addDaysToDate(today, library.expiringDays)),
    library: library.name,
    upi: library.upiId || undefined,
  });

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
        label="Message"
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
            label={PLACEHOLDER_LABELS[placeholder]}
            aria-label={`Insert ${PLACEHOLDER_LABELS[placeholder]}`}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ChipRow>
      <Panel label="Preview" trailing="With sample details">
        <Text tone={previewText ? 'default' : 'secondary'}>
          {previewText || 'Your message appears here as you type.'}
        </Text>
      </Panel>
      {library.upiId === '' && hasPlaceholder(body, 'upi') && (
        <Banner
          tone="warning"
          message="This template can be used once the owner adds a UPI ID to the library profile."
        />
      )}
    </>
  );
}
