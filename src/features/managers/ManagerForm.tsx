import { useState } from 'react';

import { Avatar, Button, Columns, SheetContent, useConfirm, useSnackbar } from '../../components';
import type { Member } from '../../domain';
import type { SaveResult } from '../../hooks/useSave';
import { PermissionSwitches } from './PermissionSwitches';
import { useChangeTeam } from './useTeam';

export function ManagerForm({ manager, onClose }: { manager: Member; onClose: () => void }) {
  const { libraryId, userId, displayName } = manager;
  const changeTeam = useChangeTeam();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [permissions, setPermissions] = useState(manager.permissions);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function showResult(result: SaveResult, successMessage: string) {
    if (!result.isAccepted) return setFailureMessage(result.message);
    onClose();
    showSnackbar(successMessage);
  }

  async function savePermissions() {
    const result = await changeTeam('updateManagerPermissions', { libraryId, userId, permissions });
    showResult(result, `Saved what ${displayName} can do`);
  }

  async function revokeAccess() {
    const isConfirmed = await requestConfirmation({
      title: `Revoke ${displayName}?`,
      message:
        'They lose access at once, and anything they have not synced will not be saved. What they recorded stays. You can invite them again.',
      confirmLabel: 'Revoke access',
      destructive: true,
    });
    if (!isConfirmed) return;
    showResult(
      await changeTeam('revokeManager', { libraryId, userId }),
      `${displayName} no longer has access`,
    );
  }

  return (
    <SheetContent
      title={displayName}
      subtitle={manager.email}
      leading={<Avatar id={userId} name={displayName} />}
      isDirty={permissions.join() !== manager.permissions.join()}
      error={failureMessage}
      footer={
        <Columns>
          <Button variant="dangerOutline" label="Revoke" onPress={revokeAccess} />
          <Button variant="accent" label="Save" onPress={savePermissions} />
        </Columns>
      }
    >
      <PermissionSwitches value={permissions} onChange={setPermissions} />
    </SheetContent>
  );
}
