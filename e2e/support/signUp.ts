import type { TFunction } from 'i18next';

import { generateEmail, PASSWORD } from './accounts';
import type { App } from './app';

type SignUpFields = { phone: string; birthDate?: string; referralCode?: string };

/** Opens the sign-up form from the welcome screen, and fills it in without submitting it. */
export async function fillSignUpForm(
  app: App,
  t: TFunction,
  { phone, birthDate = '1994-03-12', referralCode }: SignUpFields,
): Promise<void> {
  await app.getButton(t('auth.signUp.submit')).click();
  await app.getByLabel(t('auth.fields.firstName')).fill('Inès');
  await app.getByRole('button', { name: t('auth.fields.birthDate') }).click();
  await app.page.getByLabel('Picker value').fill(birthDate);
  await app.page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await app.getByRole('radio', { name: t('auth.signUp.yes') }).click();
  await app.getByLabel(t('auth.fields.email')).fill(generateEmail('ines'));
  await app.getByLabel(t('auth.fields.phone')).fill(phone);
  await app.getByLabel(t('auth.fields.password'), { exact: true }).fill(PASSWORD);
  if (referralCode) {
    await app.getButton(t('auth.signUp.addReferralCode')).click();
    await app.getByLabel(t('auth.signUp.referralCode')).fill(referralCode);
  }
}
