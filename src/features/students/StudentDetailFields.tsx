import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow, FormField, FormTextField, SectionLabel } from '../../components';
import { ID_TYPES, listExams } from '../../domain';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import type { StudentValues } from '../enrolment/formSchemas';

const SUGGESTED_EXAM_COUNT = 5;

/** The optional details of the student form. */
export function StudentDetailFields() {
  const { control, setValue } = useFormContext<StudentValues>();
  const typedExam = useWatch({ control, name: 'student.exam' }) ?? '';
  const suggestedExams = useLibraryQuery(listExams)
    .filter((exam) => exam !== typedExam && exam.toLowerCase().includes(typedExam.toLowerCase()))
    .slice(0, SUGGESTED_EXAM_COUNT);
  return (
    <>
      <FormTextField
        control={control}
        name="student.guardianName"
        label={t('studentDetails:guardianName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="student.guardianMobile"
        label={t('studentDetails:guardianMobile')}
        inputMode="tel"
        autoComplete="off"
      />
      <View>
        <FormTextField
          control={control}
          name="student.exam"
          label={t('studentDetails:exam')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ChipRow>
          {suggestedExams.map((exam) => (
            <Chip
              key={exam}
              label={exam}
              onPress={() => setValue('student.exam', exam, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      </View>
      <FormField
        control={control}
        name="student.idType"
        render={({ value, onChange }) => (
          <View>
            <SectionLabel>{t('studentDetails:idProof')}</SectionLabel>
            <ChipRow>
              {ID_TYPES.map((idType) => (
                <Chip
                  key={idType}
                  role="checkbox"
                  label={t(`studentDetails:idType.${idType}`)}
                  isSelected={idType === value}
                  onPress={() => onChange(idType === value ? null : idType)}
                />
              ))}
            </ChipRow>
          </View>
        )}
      />
      <FormTextField
        control={control}
        name="student.idLastFour"
        label={t('studentDetails:idLastFour')}
        hint={t('studentDetails:idHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="student.notes"
        label={t('studentDetails:notes')}
        multiline
      />
    </>
  );
}
