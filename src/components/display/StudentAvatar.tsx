import type { ComponentProps } from 'react';

import type { Student } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { Avatar } from './Avatar';

interface StudentAvatarProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  student: Pick<Student, 'id' | 'name' | 'photoPath'>;
}

/** Shows the photo on the phone that took it, and initials on other phones. */
export function StudentAvatar({ student: { id, name, photoPath }, size }: StudentAvatarProps) {
  const { photos } = useServices();
  const photoUri = photoPath && photos.getPhotoUri(photoPath);
  return <Avatar id={id} name={name} photoUri={photoUri} size={size} />;
}
