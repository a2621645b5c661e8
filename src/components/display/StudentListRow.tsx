import type { Student } from '../../domain';
import { getStudentName } from '../../i18n';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { ListRow, type ListRowProps } from './ListRow';
import { StudentAvatar } from './StudentAvatar';

interface StudentListRowProps extends Omit<
  ListRowProps,
  'title' | 'titleVariant' | 'icon' | 'leading'
> {
  student: Student;
}

/** A `ListRow` that starts with a student's picture and name. In a narrow window, actions replace the picture. */
export function StudentListRow({ student, ...rowProps }: StudentListRowProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      {...rowProps}
      title={getStudentName(student)}
      titleVariant="rowTitle"
      leading={isNarrow && rowProps.actions ? undefined : <StudentAvatar student={student} />}
    />
  );
}
