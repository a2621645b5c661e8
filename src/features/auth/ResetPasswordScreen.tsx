import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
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
import { AUTH_FAILURE_MESSAGES } from './authMessages';
import { emailFieldProps } from './emailFieldProps';

const resetSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen({ initialEmail = '' }: { initialEmail?: string }) {
  const { auth } = useServices();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: initialEmail },
  });

  const handleReset = handleSubmit(async ({ email }) => {
    setFailureMessage(null);
    const result = await auth.sendPasswordReset(email);
    if (result.isSuccess) setRequestedEmail(email);
    else setFailureMessage(AUTH_FAILURE_MESSAGES[result.failure]);
  });

  const header = <Header title="Reset password" hasBackButton />;
  if (requestedEmail) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="message"
          title="Check your email"
          message={`If ${requestedEmail} has an account, a link to choose a new password is on its way. Look in spam too.`}
          action={{ label: 'Back to sign in', onPress: navigateBack }}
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
            label="Send reset link"
            loading={formState.isSubmitting}
            onPress={handleReset}
          />
        </Footer>
      }
    >
      <Text tone="secondary">
        Enter the email that you sign in with. You will get a link to choose a new password.
      </Text>
      <FormTextField
        control={control}
        name="email"
        {...emailFieldProps}
        returnKeyType="send"
        onSubmitEditing={() => handleReset()}
      />
    </FormScreen>
  );
}
