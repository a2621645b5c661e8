import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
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
import { t } from '../../i18n';
import { describeAuthFailure } from './authMessages';
import { getEmailFieldProps } from './emailFieldProps';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from './passwordSchemas';
import { useOpenPrivacyPolicy } from './useOpenPrivacyPolicy';

const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  signUpIntent: z.enum(['owner', 'manager']),
});

function listIntentOptions(): Option<UserProfile['signUpIntent']>[] {
  return [
    { value: 'owner', label: t('auth:signUp.owner') },
    { value: 'manager', label: t('auth:signUp.manager') },
  ];
}

export function SignUpScreen() {
  const { auth } = useServices();
  const session = useSession();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { name: '', email: '', password: '', signUpIntent: 'owner' as const },
  });
  const { isSubmitting } = useFormState({ control });

  const handleSignUp = handleSubmit(async ({ name, email, password, signUpIntent }) => {
    setFailureMessage(null);
    const result = await auth.signUp(name, email, password);
    if (result.isSuccess) session.saveSignUpProfile({ displayName: name, signUpIntent });
    else setFailureMessage(describeAuthFailure(result.failure));
  });

  return (
    <FormScreen
      header={<Header title={t('auth:signUp.title')} hasBackButton />}
      footer={
        <Footer error={failureMessage}>
          <Button
            variant="accent"
            label={t('auth:signUp.submit')}
            loading={isSubmitting}
            onPress={handleSignUp}
          />
        </Footer>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth:yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="email" {...getEmailFieldProps()} />
      <FormTextField
        control={control}
        name="password"
        label={t('auth:password')}
        hint={t('auth:signUp.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        returnKeyType="done"
      />
      <SectionLabel>{t('auth:signUp.work')}</SectionLabel>
      <FormChipGroup
        control={control}
        name="signUpIntent"
        label={t('auth:signUp.work')}
        options={listIntentOptions()}
      />
      <Button variant="text" label={t('settings:privacyPolicy')} onPress={openPrivacyPolicy} />
    </FormScreen>
  );
}
