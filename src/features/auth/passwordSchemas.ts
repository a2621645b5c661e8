import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);
