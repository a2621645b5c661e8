import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Avatar, Button, Columns, SheetContent, useConfirm, useSnackbar } from '../../components';
import {
  CALLABLE_SCHEMAS,
  normalizePermissions,
  pickChangedFields,
  type Member,
} from '../../domain';
import type { SaveResult } from '../../hooks/useSave';
import { t } from '../../i18n';
import { ManagerFields } from './ManagerFields';
import { useChangeTeam } from './useTeam';

const formSchema = CALLABLE_SCHEMAS.inviteManager.pick({ displayName: true, permissions: true });

export function ManagerForm({ manager, onClose }: { manager: Member; onClose: () => void }) {
  const { libraryId, userId, displayName: name } = manager;
  const changeTeam = useChangeTeam();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const original = { displayName: name, permissions: normalizePermissions(manager.permissions) };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: original,
  });
  const { isDirty } = useFormState({ control });

  function showResult(result: SaveResult, successMessage: string) {
    if (!result.isAccepted) return setFailureMessage(result.message);
    onClose();
    showSnackbar(successMessage);
  }

  const handleSave = handleSubmit(async (values) => {
    const changes = pickChangedFields(original, values);
    const result = await changeTeam('updateManager', { libraryId, userId, ...changes });
    showResult(result, t('managers:edit.saved', { name: values.displayName }));
  });

  async function revokeAccess() {
    const isConfirmed = await requestConfirmation({
      title: t('managers:revoke.title', { name }),
      message: t('managers:revoke.message'),
      confirmLabel: t('managers:revoke.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await changeTeam('revokeManager', { libraryId, userId });
    showResult(result, t('managers:revoke.done', { name }));
  }

  return (
    <SheetContent
      title={name}
      subtitle={manager.email}
      leading={<Avatar id={userId} name={name} />}
      isDirty={isDirty}
      error={failureMessage}
      footer={
        <Columns>
          <Button
            variant="dangerOutline"
            label={t('managers:revoke.action')}
            onPress={revokeAccess}
          />
          <Button variant="accent" label={t('common:save')} onPress={handleSave} />
        </Columns>
      }
    >
      <ManagerFields control={control} nameField="displayName" permissionsField="permissions" />
    </SheetContent>
  );
}
