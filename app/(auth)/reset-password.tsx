import { useLocalSearchParams } from 'expo-router';

import { ResetPasswordScreen } from '../../src/features/auth/ResetPasswordScreen';

export default function ResetPasswordRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <ResetPasswordScreen initialEmail={email} />;
}
