import { z } from 'zod';

import { t } from '../../i18n';

export const MIN_PASSWORD_LENGTH = 8;

export const currentPasswordSchema = z.string().min(1, { error: () => t('auth:passwordRequired') });

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, {
  error: () => t('auth:passwordTooShort', { minimum: MIN_PASSWORD_LENGTH }),
});
