import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, FormField, FormTextField, type TextFieldProps } from '../../components';
import { hasOptionalDetails, maskStudentFields, parseMobile } from '../../domain';
import { t } from '../../i18n';
import { PhotoButton } from '../../shared/photos/PhotoButton';
import { spacing } from '../../theme';
import { StudentDetailFields } from '../students/StudentDetailFields';
import type { StudentValues } from './formSchemas';

// Autofill would offer the details of the phone's owner, not the student's.
const mobileInputProps = { inputMode: 'tel', autoComplete: 'off' } as const;

/** Reports a duplicate as soon as the number is whole. */
export function MobileField({ returnKeyType }: Pick<TextFieldProps, 'returnKeyType'>) {
  const { control, trigger, getFieldState } = useFormContext<StudentValues>();

  function validateMobile(text: string) {
    if (parseMobile(text) || getFieldState('student.mobile').invalid) trigger('student.mobile');
  }

  return (
    <FormTextField
      {...mobileInputProps}
      control={control}
      name="student.mobile"
      label={t('enrolment:student.mobile')}
      returnKeyType={returnKeyType}
      onChangeText={validateMobile}
    />
  );
}

interface StudentSectionProps {
  /** The form's own route, which is reopened after an interrupted photo pick. */
  href: string;
  isNewStudent?: boolean;
  /** Shown under the mobile number. */
  children?: ReactNode;
}

export function StudentSection({ href, isNewStudent = false, children }: StudentSectionProps) {
  const { control, getValues } = useFormContext<StudentValues>();
  const [initialStudent] = useState(() => ({ ...getValues('student') }));
  const [areDetailsOpen, setAreDetailsOpen] = useState(
    !isNewStudent ||
      initialStudent.altMobile !== '' ||
      initialStudent.address !== '' ||
      hasOptionalDetails(initialStudent),
  );

  // These values are stored while the picker is open.
  function getSuspendedForm() {
    const values = getValues();
    return { href, values: { ...values, student: maskStudentFields(values.student) } };
  }

  return (
    <>
      <View style={styles.identityRow}>
        <View style={styles.photo}>
          <FormField
            control={control}
            name="student.photoPath"
            render={({ value, onChange }) => (
              <PhotoButton photoPath={value} onChange={onChange} getForm={getSuspendedForm} />
            )}
          />
        </View>
        <View style={styles.identityFields}>
          <FormTextField
            control={control}
            name="student.name"
            label={t('enrolment:student.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={initialStudent.name === ''}
          />
          <MobileField returnKeyType={areDetailsOpen ? undefined : 'done'} />
        </View>
      </View>
      {children}
      {areDetailsOpen ? (
        <>
          <FormTextField
            {...mobileInputProps}
            control={control}
            name="student.altMobile"
            label={t('enrolment:student.altMobile')}
          />
          <FormTextField
            control={control}
            name="student.address"
            label={t('enrolment:student.address')}
            autoComplete="off"
            multiline
          />
          <StudentDetailFields />
        </>
      ) : (
        <Button
          variant="text"
          compact
          icon={Plus}
          label={t('studentDetails:more')}
          onPress={() => setAreDetailsOpen(true)}
          style={styles.detailsButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identityRow: { flexDirection: 'row', gap: spacing.md },
  photo: { paddingTop: spacing.xl },
  identityFields: { flex: 1, gap: spacing.sm },
  detailsButton: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
