import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, Footer, FormScreen, FormTextField, Header } from '../../components';
import { CALLABLE_SCHEMAS, createCountTextSchema, LIMITS } from '../../domain';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCallFunction } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAccount, useSyncState } from '../../hooks/useSession';
import { getLanguage } from '../../i18n';

const requestSchema = CALLABLE_SCHEMAS.createLibrary;
const formSchema = requestSchema.extend({
  seatCount: createCountTextSchema(requestSchema.shape.seatCount),
});

export function CreateLibraryScreen() {
  const { generateId } = useServices();
  const account = useAccount();
  const callFunction = useCallFunction();
  const isOnline = useSyncState((state) => state.isOnline);
  const [libraryId] = useState(generateId);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { libraryId, name: '', address: '', seatCount: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const handleCreate = handleSubmit(async (request) => {
    setFailureMessage(null);
    const result = await callFunction('createLibrary', {
      ...request,
      studentLanguage: getLanguage(),
    });
    if (result.isAccepted) leaveScreen(() => account.openNewLibrary(result.member));
    else setFailureMessage(result.message);
  });

  return (
    <FormScreen
      header={<Header title="Create library" hasBackButton />}
      footer={
        <Footer error={failureMessage}>
          <Button variant="accent" label="Create library" onPress={handleCreate} />
        </Footer>
      }
    >
      <FormTextField control={control} name="name" label="Library name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        hint="Optional. It is printed on receipts."
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="seatCount"
        label="Number of seats"
        hint={`1 to ${LIMITS.activeSeatCount}. They are named S1, S2 and so on; you can rename or add seats later.`}
        inputMode="numeric"
        returnKeyType="done"
      />
      <Banner
        tone={isOnline ? 'info' : 'offline'}
        message={
          isOnline
            ? 'Creating a library needs the internet. After that it works offline.'
            : 'You are offline. Connect to create a library.'
        }
      />
    </FormScreen>
  );
}
