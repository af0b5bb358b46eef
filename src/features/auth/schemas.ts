import { z } from 'zod';

import { formatFieldMessage } from '@/components/form/fieldMessage';
import { emailSchema } from '@/forms/fields';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, formatFieldMessage('validation.tooLong', { max: MAX_PASSWORD_LENGTH }));
const currentPasswordSchema = passwordSchema.min(1, formatFieldMessage('auth.passwordRequired'));
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  formatFieldMessage('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
);

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const redeemCodeSchema = z.object({
  email: emailSchema,
  code: z.string().length(CODE_LENGTH, formatFieldMessage('auth.codeRequired')),
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
