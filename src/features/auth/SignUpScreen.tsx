import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  Footer,
  FormChipGroup,
  FormScreen,
  FormTextField,
  Header,
  SectionLabel,
  type Option,
} from '../../components';
import { emailSchema, nameSchema, type UserProfile } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { AUTH_FAILURE_MESSAGES } from './authMessages';
import { emailFieldProps } from './emailFieldProps';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from './passwordSchemas';

const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  signUpIntent: z.enum(['owner', 'manager']),
});

const INTENT_OPTIONS: Option<UserProfile['signUpIntent']>[] = [
  { value: 'owner', label: 'I own a library' },
  { value: 'manager', label: 'I manage one' },
];

export function SignUpScreen() {
  const { auth } = useServices();
  const session = useSession();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', email: '', password: '', signUpIntent: 'owner' as const },
  });

  const handleSignUp = handleSubmit(async ({ name, email, password, signUpIntent }) => {
    setFailureMessage(null);
    const result = await auth.signUp(name, email, password);
    if (result.isSuccess) session.saveSignUpIntent(signUpIntent);
    else setFailureMessage(AUTH_FAILURE_MESSAGES[result.failure]);
  });

  return (
    <FormScreen
      header={<Header title="Create an account" hasBackButton />}
      footer={
        <Footer error={failureMessage}>
          <Button
            variant="accent"
            label="Create account"
            loading={formState.isSubmitting}
            onPress={handleSignUp}
          />
        </Footer>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="email" {...emailFieldProps} />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
      />
      <SectionLabel>Your work</SectionLabel>
      <FormChipGroup
        control={control}
        name="signUpIntent"
        label="Your work"
        options={INTENT_OPTIONS}
      />
    </FormScreen>
  );
}
