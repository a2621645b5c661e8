import { NETWORK_FAILURE_MESSAGE } from '../../hooks/useSave';
import type { AuthFailure } from '../../services/interfaces';
import { MIN_PASSWORD_LENGTH } from './passwordSchemas';

export const AUTH_FAILURE_MESSAGES: Record<AuthFailure, string> = {
  invalidCredentials: 'That email and password do not match. Try again or reset your password.',
  invalidEmail: 'That email address is not valid. Check it and try again.',
  emailInUse: 'This email already has an account. Sign in, or reset your password.',
  weakPassword: `Choose a stronger password, of at least ${MIN_PASSWORD_LENGTH} characters.`,
  tooManyRequests: 'Too many tries. Wait a few minutes and try again.',
  unreachable: NETWORK_FAILURE_MESSAGE,
  refused: 'That did not work. Try again in a little while.',
};
