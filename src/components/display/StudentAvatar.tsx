import type { ComponentProps } from 'react';

import type { Student } from '../../domain';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { getStudentName } from '../../i18n';
import { Avatar } from './Avatar';

interface StudentAvatarProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  student: Pick<Student, 'id' | 'name' | 'isErased' | 'photoPath'>;
}

/** Shows the photo on the phone that took it, and initials on other phones. */
export function StudentAvatar({ student, size }: StudentAvatarProps) {
  const { id, photoPath } = student;
  const photoUri = usePhotoUri(photoPath);
  return <Avatar id={id} name={getStudentName(student)} photoUri={photoUri} size={size} />;
}
