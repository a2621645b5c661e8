import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { AppMark, Banner, Button, FormScreen, FormTextField, Header, Text } from '../../components';
import { emailSchema } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AUTH_FAILURE_MESSAGES } from './authMessages';
import { emailFieldProps } from './emailFieldProps';
import { currentPasswordSchema } from './passwordSchemas';
import { UnsyncedChangesBanner } from './UnsyncedChangesBanner';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

const TALL_WINDOW_HEIGHT = 700;

/** The large mark gives way to the fields on a short screen, and while the keyboard is open. */
function WelcomeHeader() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const tagline = 'Seats, fees and students of your study library, in your pocket.';
  if (isKeyboardVisible || !isTall) return <Header title="Baithak" subtitle={tagline} />;
  return (
    <Header>
      <View style={styles.welcome}>
        <AppMark size={60} />
        <Text role="heading" variant="mainFigure" tone="onHeader" style={styles.appName}>
          Baithak
        </Text>
        <Text tone="onHeaderSecondary">{tagline}</Text>
      </View>
    </Header>
  );
}

export function SignInScreen() {
  const { auth } = useServices();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const handleSignIn = handleSubmit(async ({ email, password }) => {
    setFailureMessage(null);
    const result = await auth.signIn(email, password);
    if (!result.isSuccess) setFailureMessage(AUTH_FAILURE_MESSAGES[result.failure]);
  });

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: getValues('email') } });
  }

  return (
    <FormScreen header={<WelcomeHeader />}>
      <Text role="heading" variant="heading" style={styles.heading}>
        Sign in
      </Text>
      <UnsyncedChangesBanner />
      <FormTextField control={control} name="email" {...emailFieldProps} />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => handleSignIn()}
      />
      {failureMessage && <Banner tone="error" message={failureMessage} />}
      <Button
        variant="accent"
        label="Sign in"
        loading={formState.isSubmitting}
        onPress={handleSignIn}
      />
      <Button variant="text" label="Forgot password?" onPress={openPasswordReset} />
      <View style={styles.signUp}>
        <Button
          variant="outline"
          label="Create an account"
          onPress={() => router.push('/sign-up')}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  appName: { marginTop: spacing.md },
  heading: { marginTop: spacing.sm },
  signUp: { flexGrow: 1, justifyContent: 'flex-end' },
});
