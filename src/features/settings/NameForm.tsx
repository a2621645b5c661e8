import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button, FormTextField, SheetContent } from '../../components';
import { CALLABLE_SCHEMAS } from '../../domain';
import { useCallFunction } from '../../hooks/useSave';
import { useAccount } from '../../hooks/useSession';
import { t } from '../../i18n';
import { useDisplayName } from '../auth/useDisplayName';

export function NameForm({ onClose }: { onClose: () => void }) {
  const { preferences } = useAccount();
  const callFunction = useCallFunction();
  const displayName = useDisplayName();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(CALLABLE_SCHEMAS.renameOwner),
    defaultValues: { displayName },
  });
  const { isDirty } = useFormState({ control });

  const handleSave = handleSubmit(async (request) => {
    const result = await callFunction('renameOwner', request);
    if (!result.isAccepted) return setFailureMessage(result.message);
    preferences.updateProfile(request);
    onClose();
  });

  return (
    <SheetContent
      title={t('settings:name.title')}
      isDirty={isDirty}
      error={failureMessage}
      footer={<Button variant="accent" label={t('common:save')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth:yourName')}
        hint={t('settings:name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </SheetContent>
  );
}
