import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  AppMark,
  Banner,
  Button,
  ChipGroup,
  FormScreen,
  FormTextField,
  Header,
  Text,
} from '../../components';
import { emailSchema, type Language } from '../../domain';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { getLanguage, t } from '../../i18n';
import { spacing } from '../../theme';
import { listLanguageOptions } from '../settings/languageOptions';
import { describeAuthFailure } from './authMessages';
import { getEmailFieldProps } from './emailFieldProps';
import { currentPasswordSchema } from './passwordSchemas';
import { UnsyncedChangesBanner } from './UnsyncedChangesBanner';

const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

const TALL_WINDOW_HEIGHT = 700;

/** A change of language remounts the screen. This holds the typed values across that one remount. */
const draftStore = createStore(() => ({ email: '', password: '' }));

/** The large mark gives way to the fields on a short screen, and while the keyboard is open. */
function WelcomeHeader() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const tagline = t('auth:tagline');
  if (isKeyboardVisible || !isTall) return <Header title={t('auth:appName')} subtitle={tagline} />;
  return (
    <Header>
      <View style={styles.welcome}>
        <AppMark size={60} />
        <Text role="heading" variant="mainFigure" tone="onHeader" style={styles.appName}>
          {t('auth:appName')}
        </Text>
        <Text tone="onHeaderSecondary">{tagline}</Text>
      </View>
    </Header>
  );
}

export function SignInScreen() {
  const { auth } = useServices();
  const session = useSession();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: draftStore.getState(),
  });
  const { isSubmitting } = useFormState({ control });
  useEffect(() => draftStore.setState(draftStore.getInitialState()), []);

  function changeLanguage(language: Language) {
    if (language === getLanguage()) return;
    draftStore.setState(getValues());
    session.setSignedOutLanguage(language);
  }

  const handleSignIn = handleSubmit(async ({ email, password }) => {
    setFailureMessage(null);
    const result = await auth.signIn(email, password);
    if (!result.isSuccess) setFailureMessage(describeAuthFailure(result.failure));
  });

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: getValues('email') } });
  }

  return (
    <FormScreen header={<WelcomeHeader />}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('auth:signIn')}
        </Text>
        <ChipGroup
          label={t('settings:language')}
          options={listLanguageOptions()}
          value={getLanguage()}
          onChange={changeLanguage}
        />
      </View>
      <UnsyncedChangesBanner />
      <FormTextField control={control} name="email" {...getEmailFieldProps()} />
      <FormTextField
        control={control}
        name="password"
        label={t('auth:password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => handleSignIn()}
      />
      {failureMessage && <Banner tone="error" message={failureMessage} />}
      <Button
        variant="accent"
        label={t('auth:signIn')}
        loading={isSubmitting}
        onPress={handleSignIn}
      />
      <Button variant="text" label={t('auth:forgotPassword')} onPress={openPasswordReset} />
      <View style={styles.signUp}>
        <Button
          variant="outline"
          label={t('auth:signUp.title')}
          onPress={() => router.push('/sign-up')}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  appName: { marginTop: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  signUp: { flexGrow: 1, justifyContent: 'flex-end' },
});
