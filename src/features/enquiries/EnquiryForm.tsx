import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  CorrectionBanner,
  FormField,
  FormTextField,
  SheetContent,
  useSnackbar,
} from '../../components';
import { parseMobile, pickChangedFields, type Mutation } from '../../domain';
import {
  enquiryFieldsSchema,
  getEnquiryFields,
  type Enquiry,
  type EnquiryFields,
} from '../../domain/enquiries';
import { useFormSave } from '../../hooks/useFormSave';
import { useRecordId } from '../../hooks/useRecordId';
import { t } from '../../i18n';
import type { RejectedEntry } from '../../sync';
import { spacing } from '../../theme';
import { CallBackChoice, ShiftChoice } from './enquiryChoices';
import { KnownMobileBanner } from './KnownMobileBanner';

const EMPTY_FIELDS: EnquiryFields = {
  name: '',
  mobile: '',
  shiftIds: [],
  note: '',
  callBackOn: null,
};

interface EnquiryFormProps {
  /** Absent for a new enquiry. */
  enquiry?: Enquiry;
  initialFields?: Partial<EnquiryFields>;
  correctedEntry?: RejectedEntry;
  onOpenEnquiry: (enquiryId: string) => void;
  onSaved?: () => void;
  onClose: () => void;
}

export function EnquiryForm(props: EnquiryFormProps) {
  const { enquiry, initialFields, correctedEntry, onOpenEnquiry, onSaved, onClose } = props;
  const showSnackbar = useSnackbar();
  const { saveForm, saveError } = useFormSave(correctedEntry);
  const enquiryId = useRecordId(enquiry?.id);
  const [original] = useState(() =>
    getEnquiryFields(enquiry ?? { ...EMPTY_FIELDS, ...initialFields }),
  );
  const [isExpanded, setIsExpanded] = useState(
    enquiry !== undefined || original.note !== '' || original.callBackOn !== null,
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(enquiryFieldsSchema),
    defaultValues: original,
  });
  const { isDirty } = useFormState({ control });
  const mobile = parseMobile(useWatch({ control, name: 'mobile' }));

  function buildMutation(fields: EnquiryFields): Mutation | null {
    if (!enquiry) return { type: 'addEnquiry', input: { id: enquiryId, ...fields } };
    const changes = pickChangedFields(original, fields);
    if (Object.keys(changes).length === 0) return null;
    const expectedEnquiry = pickChangedFields(fields, original);
    return { type: 'editEnquiry', input: { enquiryId, changes, expectedEnquiry } };
  }

  const handleSave = handleSubmit(async (fields) => {
    const mutation = buildMutation(fields);
    if (mutation && !(await saveForm(mutation))) return;
    onClose();
    onSaved?.();
    const messageKey = enquiry ? 'enquiries:form.edited' : 'enquiries:form.added';
    if (mutation) showSnackbar(t(messageKey, { name: fields.name }));
  });

  return (
    <SheetContent
      title={t(enquiry ? 'enquiries:form.editTitle' : 'enquiries:add')}
      isDirty={isDirty}
      error={saveError}
      footer={<Button variant="accent" label={t('enquiries:form.save')} onPress={handleSave} />}
    >
      <CorrectionBanner correctedEntry={correctedEntry} />
      <FormTextField
        control={control}
        name="name"
        label={t('enquiries:form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={original.name === ''}
      />
      <FormTextField
        control={control}
        name="mobile"
        label={t('enquiries:form.mobile')}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
      {mobile && (
        <KnownMobileBanner
          mobile={mobile}
          enquiryId={enquiryId}
          onOpenEnquiry={onOpenEnquiry}
          onNavigate={onClose}
        />
      )}
      <FormField
        control={control}
        name="shiftIds"
        render={({ value, onChange }) => <ShiftChoice value={value} onChange={onChange} />}
      />
      {isExpanded ? (
        <>
          <FormField
            control={control}
            name="callBackOn"
            render={({ value, onChange }) => <CallBackChoice value={value} onChange={onChange} />}
          />
          <FormTextField control={control} name="note" label={t('enquiries:form.note')} multiline />
        </>
      ) : (
        <Button
          variant="text"
          compact
          icon={Plus}
          label={t('enquiries:form.more')}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
