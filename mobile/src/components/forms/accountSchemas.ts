/** Checks that need no request. The server repeats them, and its errors name their field. */
import { z } from 'zod';

import { i18n } from '../../locales/i18n';
import { getToday } from '../../utils/timeZones';

export const CODE_LENGTH = 6;
export const MAX_FIRST_NAME_LENGTH = 50;
const MIN_AGE_YEARS = 18;
const MIN_PASSWORD_LENGTH = 8;

/** The birth date of someone who comes of age today in Paris. Such dates compare as text. */
function getLatestAdultBirthDate(): string {
  return getToday().replace(/^\d{4}/, (year) => String(Number(year) - MIN_AGE_YEARS));
}

export const firstNameSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('auth.errors.firstName') });

export const emailSchema = z
  .string()
  .trim()
  .regex(/^\S+@\S+\.\S+$/, { error: () => i18n.t('auth.errors.email') });

export const phoneSchema = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('auth.errors.phone') });

export const passwordSchema = z.string().min(1, { error: () => i18n.t('auth.errors.password') });

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, { error: () => i18n.t('auth.errors.newPassword') });

export const codeSchema = z
  .string()
  .length(CODE_LENGTH, { error: () => i18n.t('auth.errors.code') });

export const birthDateSchema = z
  .string()
  .min(1, { error: () => i18n.t('auth.errors.birthDate'), abort: true })
  .refine((birthDate) => birthDate <= getLatestAdultBirthDate(), {
    error: () => i18n.t('auth.errors.underAge'),
  });

export const hasCarSchema = z
  .boolean()
  .nullable()
  .pipe(z.boolean({ error: () => i18n.t('auth.errors.hasCar') }))
  .pipe(z.literal(true, { error: () => i18n.t('auth.errors.carRequired') }));
