import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Banner, FormTextField } from '../../components';
import { CALLABLE_SCHEMAS, createCountTextSchema, LIMITS } from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordId } from '../../hooks/useRecordId';
import { useCallFunction } from '../../hooks/useSave';
import { useAccount, useIsOnline } from '../../hooks/useSession';
import { getLanguage, t } from '../../i18n';
import { RecordFormScreen } from '../../shared/forms/RecordFormScreen';
import { useDeletedAccountSignOut } from '../auth/useDeletedAccountSignOut';
import { useDisplayName } from '../auth/useDisplayName';

const requestSchema = CALLABLE_SCHEMAS.createLibrary;
const formSchema = requestSchema.extend({
  seatCount: createCountTextSchema(requestSchema.shape.seatCount),
});

export function CreateLibraryScreen() {
  const account = useAccount();
  const callFunction = useCallFunction();
  const displayName = useDisplayName();
  const signOutDeletedAccount = useDeletedAccountSignOut();
  const isOnline = useIsOnline();
  const libraryId = useRecordId();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { libraryId, name: '', address: '', seatCount: '' },
  });
  const { isDirty } = useFormState({ control });
  const leaveScreen = useDiscardGuard(isDirty);

  const handleCreate = handleSubmit(async (request) => {
    setFailureMessage(null);
    const result = await callFunction('createLibrary', {
      ...request,
      ownerName: displayName || undefined,
      studentLanguage: getLanguage(),
    });
    if (result.isAccepted) leaveScreen(() => account.openNewLibrary(result.member));
    else if (result.rejection?.code === 'accountDeleted') leaveScreen(signOutDeletedAccount);
    else setFailureMessage(result.message);
  });

  return (
    <RecordFormScreen
      title={t('libraries:create.title')}
      saveAction={{ label: t('libraries:create.title'), onPress: handleCreate }}
      error={failureMessage}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('libraries:profile.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('libraries:profile.address')}
        hint={t('libraries:create.addressHint')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="seatCount"
        label={t('libraries:create.seatCount')}
        hint={t('libraries:create.seatCountHint', { maximum: LIMITS.activeSeatCount })}
        inputMode="numeric"
        returnKeyType="done"
      />
      <Banner
        tone={isOnline ? 'info' : 'offline'}
        message={isOnline ? t('libraries:create.online') : t('libraries:create.offline')}
      />
    </RecordFormScreen>
  );
}
