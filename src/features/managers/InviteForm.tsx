import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, FormTextField, SheetContent, useSnackbar } from '../../components';
import { CALLABLE_SCHEMAS, type CallableRequest, type Invite, type Permission } from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { emailFieldProps } from '../auth/emailFieldProps';
import { PermissionSwitches } from './PermissionSwitches';
import { useChangeTeam, useShareInvitation } from './useTeam';

/** The form's initial values. */
export interface Invitee {
  email: string;
  permissions: Permission[];
}

export const NEW_INVITEE: Invitee = { email: '', permissions: ['students', 'fees', 'seats'] };

interface InviteFormProps {
  invitee: Invitee;
  invites: readonly Invite[];
  onClose: () => void;
}

/** The server replaces an invite to the same address, which would reset its permissions. */
function createInviteSchema(invitedEmails: string[]) {
  return CALLABLE_SCHEMAS.inviteManager.refine(({ email }) => !invitedEmails.includes(email), {
    path: ['email'],
    message: 'Already invited. Tap their invitation to change what they can do.',
  });
}

/** Invites someone, or edits the open invite of `invitee`. */
export function InviteForm({ invitee: { email, permissions }, invites, onClose }: InviteFormProps) {
  const invitedEmails = invites.map((invite) => invite.email);
  const [isEdit] = useState(invitedEmails.includes(email));
  const { libraryId } = useMember();
  const changeTeam = useChangeTeam();
  const shareInvitation = useShareInvitation();
  const showSnackbar = useSnackbar();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createInviteSchema(isEdit ? [] : invitedEmails)),
    defaultValues: { libraryId, email, permissions },
  });

  async function saveInvite(request: CallableRequest<'inviteManager'>) {
    const result = await changeTeam('inviteManager', request);
    if (!result.isAccepted) return setFailureMessage(result.message);
    onClose();
    if (isEdit) return showSnackbar('Invitation saved');
    showSnackbar({
      message: `Invited ${request.email}. Let them know.`,
      actions: [{ label: 'Share', onPress: () => shareInvitation(request.email) }],
    });
  }

  const handleInvite = handleSubmit(saveInvite, () => setFailureMessage(null));

  return (
    <SheetContent
      title={isEdit ? 'Edit invitation' : 'Invite a manager'}
      subtitle={isEdit ? email : 'They join by verifying this email. Needs the internet.'}
      isDirty={formState.isDirty}
      error={failureMessage}
      footer={<Button variant="accent" label={isEdit ? 'Save' : 'Invite'} onPress={handleInvite} />}
    >
      {!isEdit && (
        <FormTextField
          control={control}
          name="email"
          {...emailFieldProps}
          autoComplete="off"
          returnKeyType="done"
        />
      )}
      <Controller
        control={control}
        name="permissions"
        render={({ field }) => <PermissionSwitches value={field.value} onChange={field.onChange} />}
      />
    </SheetContent>
  );
}
