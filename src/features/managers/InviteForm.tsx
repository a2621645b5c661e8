import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button, FormTextField, SheetContent, useSnackbar } from '../../components';
import {
  CALLABLE_SCHEMAS,
  normalizePermissions,
  type CallableRequest,
  type Invite,
  type Permission,
} from '../../domain';
import { useMember } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { getEmailFieldProps } from '../auth/emailFieldProps';
import { ManagerFields } from './ManagerFields';
import { useChangeTeam, useShareInvitation } from './useTeam';

/** The form's initial values. */
export interface Invitee {
  email: string;
  displayName?: string;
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
    error: () => t('managers:invite.alreadyInvited'),
  });
}

/** Invites someone, or edits the open invite of `invitee`. */
export function InviteForm({ invitee, invites, onClose }: InviteFormProps) {
  const { email, displayName = '' } = invitee;
  const invitedEmails = invites.map((invite) => invite.email);
  const [isEdit] = useState(invitedEmails.includes(email));
  const { libraryId } = useMember();
  const changeTeam = useChangeTeam();
  const shareInvitation = useShareInvitation();
  const showSnackbar = useSnackbar();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createInviteSchema(isEdit ? [] : invitedEmails)),
    defaultValues: {
      libraryId,
      email,
      displayName,
      permissions: normalizePermissions(invitee.permissions),
    },
  });
  const { isDirty } = useFormState({ control });

  async function saveInvite(request: CallableRequest<'inviteManager'>) {
    const result = await changeTeam('inviteManager', request);
    if (!result.isAccepted) return setFailureMessage(result.message);
    onClose();
    if (isEdit) return showSnackbar(t('managers:invite.saved'));
    showSnackbar({
      message: t('managers:invite.sent', { email: request.email }),
      actions: [{ label: t('common:share'), onPress: () => shareInvitation(request.email) }],
    });
  }

  const handleInvite = handleSubmit(saveInvite, () => setFailureMessage(null));

  return (
    <SheetContent
      title={isEdit ? t('managers:invite.editTitle') : t('managers:invite.title')}
      subtitle={isEdit ? email : t('managers:invite.subtitle')}
      isDirty={isDirty}
      error={failureMessage}
      footer={
        <Button
          variant="accent"
          label={isEdit ? t('common:save') : t('managers:invite.submit')}
          onPress={handleInvite}
        />
      }
    >
      {!isEdit && (
        <FormTextField
          control={control}
          name="email"
          {...getEmailFieldProps()}
          autoComplete="off"
        />
      )}
      <ManagerFields control={control} nameField="displayName" permissionsField="permissions" />
    </SheetContent>
  );
}
