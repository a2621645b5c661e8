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
} from '../../components';
import type { Member } from '../../domain';
import { useCallFunction } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAccount, useAccountState } from '../../hooks/useSession';
import { useUnsyncedCount } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { deleteUserPhotos } from '../../shared/photos/photoFiles';
import { describeAuthFailure } from '../auth/authMessages';
import { currentPasswordSchema } from '../auth/passwordSchemas';
import { useDeletedAccountSignOut } from '../auth/useDeletedAccountSignOut';

const formSchema = z.object({ password: currentPasswordSchema });

function joinLibraryNames(members: readonly Member[]): string {
  return members.map((member) => member.libraryName).join(', ');
}

function OwnedLibraryWarning({
  ownedMembers,
  onExport,
}: {
  ownedMembers: Member[];
  onExport: () => void;
}) {
  const openLibraryId = useAccountState((state) => state.libraryId);
  const openMember = ownedMembers.find((member) => member.libraryId === openLibraryId);
  return (
    <>
      <Banner
        tone="error"
        message={t('settings:delete.ownedWarning', {
          libraryNames: joinLibraryNames(ownedMembers),
        })}
      />
      {openMember && (
        <Button
          variant="outline"
          label={t('settings:delete.export', { libraryName: openMember.libraryName })}
          onPress={onExport}
        />
      )}
      {ownedMembers.some((member) => member !== openMember) && (
        <Text variant="secondary">{t('settings:delete.exportHint')}</Text>
      )}
    </>
  );
}

export function DeleteAccountForm({ onClose }: { onClose: () => void }) {
  const services = useServices();
  const { userId, sync } = useAccount();
  const callFunction = useCallFunction();
  const signOutDeletedAccount = useDeletedAccountSignOut();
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
  const managerMembers = membersQuery.data?.filter((member) => member.role !== 'owner') ?? [];

  const handleDelete = handleSubmit(async ({ password }) => {
    const signedIn = await services.auth.reauthenticateUser(password);
    if (!signedIn.isSuccess) {
      return setFailureMessage(
        signedIn.failure === 'invalidCredentials'
          ? t('settings:delete.wrongPassword')
          : describeAuthFailure(signedIn.failure),
      );
    }
    const result = await callFunction('deleteAccount', {});
    if (!result.isAccepted) return setFailureMessage(result.message);
    await Promise.all([sync.purgeQueues(), deleteUserPhotos(services, userId)]).catch((error) =>
      services.reportError('purge deleted account', error),
    );
    await signOutDeletedAccount();
  });

  function openExport() {
    onClose();
    router.push('/import-export');
  }

  const title = t('settings:delete.title');
  if (membersQuery.isFetching || !membersQuery.isSuccess) {
    return (
      <SheetContent title={title}>
        {membersQuery.isFetching ? (
          <Skeleton count={2} />
        ) : (
          <ErrorState title={t('managers:needsInternet')} onRetry={() => membersQuery.refetch()} />
        )}
      </SheetContent>
    );
  }
  return (
    <SheetContent
      title={title}
      subtitle={t('settings:delete.subtitle')}
      error={failureMessage}
      footer={
        <Button variant="danger" label={t('settings:delete.submit')} onPress={handleDelete} />
      }
    >
      {ownedMembers.length > 0 && (
        <OwnedLibraryWarning ownedMembers={ownedMembers} onExport={openExport} />
      )}
      {managerMembers.length > 0 && (
        <Banner
          message={t('settings:delete.nameStays', {
            libraryNames: joinLibraryNames(managerMembers),
          })}
        />
      )}
      {unsyncedCount > 0 && (
        <Banner tone="warning" message={t('settings:delete.unsynced', { count: unsyncedCount })} />
      )}
      <FormTextField
        control={control}
        name="password"
        label={t('auth:password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="done"
      />
    </SheetContent>
  );
}
