import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Banner,
  Button,
  ErrorState,
  FormTextField,
  SheetContent,
  Skeleton,
  Text,
  useSnackbar,
} from '../../components';
import { formatCount, type Member } from '../../domain';
import { useCallFunction } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAccount, useAccountState } from '../../hooks/useSession';
import { useUnsyncedCount } from '../../hooks/useSyncStatus';
import { deleteUserPhotos } from '../../shared/photos/photoFiles';
import { AUTH_FAILURE_MESSAGES } from '../auth/authMessages';
import { currentPasswordSchema } from '../auth/passwordSchemas';

const formSchema = z.object({ password: currentPasswordSchema });

function OwnedLibraryWarning({
  ownedMembers,
  onExport,
}: {
  ownedMembers: Member[];
  onExport: () => void;
}) {
  const openLibraryId = useAccountState((state) => state.libraryId);
  const openMember = ownedMembers.find((member) => member.libraryId === openLibraryId);
  const names = ownedMembers.map((member) => member.libraryName).join(', ');
  return (
    <>
      <Banner
        tone="error"
        message={`This also deletes ${names}, with every student, receipt and expense, for your managers too.`}
      />
      {openMember && (
        <Button
          variant="outline"
          label={`Export ${openMember.libraryName} first`}
          onPress={onExport}
        />
      )}
      {ownedMembers.some((member) => member !== openMember) && (
        <Text variant="secondary">
          To keep a copy of a library, open it and use More › Import & export.
        </Text>
      )}
    </>
  );
}

export function DeleteAccountForm({ onClose }: { onClose: () => void }) {
  const services = useServices();
  const { userId, sync } = useAccount();
  const callFunction = useCallFunction();
  const showSnackbar = useSnackbar();
  const unsyncedCount = useUnsyncedCount();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });

  // The stored list can lack a library that was created on another phone.
  const membersQuery = useQuery({
    queryKey: ['members', userId],
    queryFn: () => services.backend.fetchUserMembers(userId),
  });
  const ownedMembers = membersQuery.data?.filter((member) => member.role === 'owner') ?? [];

  const handleDelete = handleSubmit(async ({ password }) => {
    const signedIn = await services.auth.reauthenticateUser(password);
    if (!signedIn.isSuccess) {
      return setFailureMessage(
        signedIn.failure === 'invalidCredentials'
          ? 'That password is not right.'
          : AUTH_FAILURE_MESSAGES[signedIn.failure],
      );
    }
    const result = await callFunction('deleteAccount', {});
    if (!result.isAccepted) return setFailureMessage(result.message);
    await Promise.all([sync.purgeQueues(), deleteUserPhotos(services, userId)]).catch((error) =>
      services.reportError('purge deleted account', error),
    );
    await services.auth.signOut();
    showSnackbar('Your account has been deleted');
  });

  function openExport() {
    onClose();
    router.push('/import-export');
  }

  const title = 'Delete your account';
  if (membersQuery.isFetching || !membersQuery.isSuccess) {
    return (
      <SheetContent title={title}>
        {membersQuery.isFetching ? (
          <Skeleton count={2} />
        ) : (
          <ErrorState title="This needs the internet" onRetry={() => membersQuery.refetch()} />
        )}
      </SheetContent>
    );
  }
  return (
    <SheetContent
      title={title}
      subtitle="This cannot be undone."
      error={failureMessage}
      footer={<Button variant="danger" label="Delete my account" onPress={handleDelete} />}
    >
      {ownedMembers.length > 0 && (
        <OwnedLibraryWarning ownedMembers={ownedMembers} onExport={openExport} />
      )}
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unsyncedCount, 'unsynced change')} on this phone will be lost.`}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="done"
      />
    </SheetContent>
  );
}
