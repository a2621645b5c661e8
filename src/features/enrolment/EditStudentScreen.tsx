import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  CorrectionBanner,
  Footer,
  FormScreen,
  Header,
  RecordNotFoundScreen,
  useSnackbar,
} from '../../components';
import { EMPTY_DETAILS, getExpectedStudent, pickChangedFields, type Student } from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSave } from '../../hooks/useFormSave';
import { useLibrary } from '../../hooks/useLibrary';
import { useCorrectedEntry } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { usePhotoForm } from '../../shared/photos/photoForms';
import { buildFormHref } from './formRoutes';
import {
  createStudentSchema,
  getStudentEntries,
  studentValuesSchema,
  type StudentValues,
} from './formSchemas';
import { StudentSection } from './StudentSection';
import { useOpeningSummary } from './useOpeningSummary';

function EditStudentForm({ student, correct }: { student: Student; correct?: string }) {
  const { view, today } = useLibrary();
  const showSnackbar = useSnackbar();
  const href = buildFormHref(`/student/${student.id}/edit`, { correct });
  const recoveredValues = usePhotoForm(href, studentValuesSchema);

  const rejectedEntry = useCorrectedEntry(correct);
  const entry = rejectedEntry?.entry;
  const correctedChanges = entry?.type === 'editStudent' ? entry.input.changes : undefined;
  const correctedEntry = correctedChanges && rejectedEntry;
  const { saveForm, saveError } = useFormSave(correctedEntry);

  const studentSchema = createStudentSchema(view, today, {
    studentId: student.id,
    isLeft: student.leftAt !== null,
  });
  const form = useForm<StudentValues>({
    resolver: zodResolver(z.object({ student: studentSchema })),
    defaultValues: recoveredValues ?? {
      student: getStudentEntries({ ...student, ...correctedChanges }),
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty || recoveredValues !== null);

  const handleSave = form.handleSubmit(async (values) => {
    const changes = pickChangedFields({ ...EMPTY_DETAILS, ...student }, values.student);
    if (Object.keys(changes).length > 0 || correctedEntry) {
      const expectedStudent = getExpectedStudent(student, changes);
      const input = { studentId: student.id, changes, expectedStudent };
      if (!(await saveForm({ type: 'editStudent', input }))) return;
      showSnackbar(t('enrolment:editStudent.saved', { name: values.student.name }));
    }
    leaveScreen();
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<Header title={t('enrolment:editStudent.title')} hasBackButton />}
        footer={
          <Footer error={saveError}>
            <Button variant="accent" label={t('enrolment:saveChanges')} onPress={handleSave} />
          </Footer>
        }
      >
        <CorrectionBanner correctedEntry={correctedEntry} />
        <StudentSection href={href} />
      </FormScreen>
    </FormProvider>
  );
}

export function EditStudentScreen({ studentId, correct }: { studentId: string; correct?: string }) {
  const student = useOpeningSummary(studentId)?.student;
  if (!student || student.isErased)
    return <RecordNotFoundScreen title={t('enrolment:editStudent.title')} recordName="Student" />;
  return <EditStudentForm student={student} correct={correct} />;
}
