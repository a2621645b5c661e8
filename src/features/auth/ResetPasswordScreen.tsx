import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  EmptyState,
  Footer,
  FormScreen,
  FormTextField,
  Header,
  navigateBack,
  Screen,
  Text,
} from '../../components';
import { emailSchema } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { getLanguage, t } from '../../i18n';
import { describeAuthFailure } from './authMessages';
import { getEmailFieldProps } from './emailFieldProps';

const resetSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen({ initialEmail = '' }: { initialEmail?: string }) {
  const { auth } = useServices();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: initialEmail },
  });
  const { isSubmitting } = useFormState({ control });

  const handleReset = handleSubmit(async ({ email }) => {
    setFailureMessage(null);
    const result = await auth.sendPasswordReset(email, getLanguage());
    if (result.isSuccess) setRequestedEmail(email);
    else setFailureMessage(describeAuthFailure(result.failure));
  });

  const header = <Header title={t('auth:reset.title')} hasBackButton />;
  if (requestedEmail) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="message"
          title={t('auth:reset.sentTitle')}
          message={t('auth:reset.sentMessage', { email: requestedEmail })}
          action={{ label: t('auth:reset.back'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        <Footer error={failureMessage}>
          <Button
            variant="accent"
            label={t('auth:reset.send')}
            loading={isSubmitting}
            onPress={handleReset}
          />
        </Footer>
      }
    >
      <Text tone="secondary">{t('auth:reset.intro')}</Text>
      <FormTextField
        control={control}
        name="email"
        {...getEmailFieldProps()}
        returnKeyType="send"
        onSubmitEditing={() => handleReset()}
      />
    </FormScreen>
  );
}
