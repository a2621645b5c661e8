import type { Student } from '../../domain';
import { getStudentName } from '../../i18n';
import { ListRow, type ListRowProps } from './ListRow';
import { StudentAvatar } from './StudentAvatar';

interface StudentListRowProps extends Omit<
  ListRowProps,
  'title' | 'titleVariant' | 'icon' | 'leading'
> {
  student: Student;
}

/** A `ListRow` that starts with a student's picture and name. */
export function StudentListRow({ student, ...rowProps }: StudentListRowProps) {
  return (
    <ListRow
      {...rowProps}
      title={getStudentName(student)}
      titleVariant="rowTitle"
      leading={<StudentAvatar student={student} />}
    />
  );
}
