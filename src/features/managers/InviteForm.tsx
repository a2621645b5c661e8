import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, FormTextField, SheetContent, useSnackbar } from '../../components';
import { CALLABLE_SCHEMAS, type Permission } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { emailFieldProps } from '../auth/emailFieldProps';
import { PermissionSwitches } from './PermissionSwitches';
import { useChangeTeam, useShareInvitation } from './useTeam';

const DEFAULT_PERMISSIONS: Permission[] = ['students', 'fees', 'seats'];

interface InviteFormProps {
  initialEmail: string;
  onClose: () => void;
}

export function InviteForm({ initialEmail, onClose }: InviteFormProps) {
  const { libraryId } = useMember();
  const changeTeam = useChangeTeam();
  const shareInvitation = useShareInvitation();
  const showSnackbar = useSnackbar();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(CALLABLE_SCHEMAS.inviteManager),
    defaultValues: { libraryId, email: initialEmail, permissions: DEFAULT_PERMISSIONS },
  });

  const handleInvite = handleSubmit(async (request) => {
    const result = await changeTeam('inviteManager', request);
    if (!result.isAccepted) return setFailureMessage(result.message);
    onClose();
    showSnackbar({
      message: `Invited ${request.email}. Let them know.`,
      actions: [{ label: 'Share', onPress: () => shareInvitation(request.email) }],
    });
  });

  return (
    <SheetContent
      title="Invite a manager"
      subtitle="They join by verifying this email. Needs the internet."
      isDirty={formState.isDirty}
      error={failureMessage}
      footer={<Button variant="accent" label="Invite" onPress={handleInvite} />}
    >
      <FormTextField
        control={control}
        name="email"
        {...emailFieldProps}
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="permissions"
        render={({ field }) => <PermissionSwitches value={field.value} onChange={field.onChange} />}
      />
    </SheetContent>
  );
}
