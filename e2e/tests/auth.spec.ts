import { createDeliverer, expect, generatePhone, readVerificationCode, test } from '../support';
import { fillSignUpForm } from '../support/signUp';

test('refuses the sign-up of a 17-year-old with an age message', async ({ openApp, t }) => {
  const app = await openApp();
  const birthDate = `${new Date().getFullYear() - 17}-01-01`;
  await fillSignUpForm(app, t, { phone: generatePhone(), birthDate });

  await app.getButton('Create my account').click();

  await expect(app.getByText('You must be 18 or older to deliver with Cabas.')).toBeInViewport();
});

test('reaches Home after the sign-up and the SMS code', async ({ openApp, t }) => {
  const app = await openApp();
  const phone = generatePhone();
  await fillSignUpForm(app, t, { phone });

  await app.getButton('Create my account').click();
  await app.getByLabel('6-digit code').fill(await readVerificationCode(phone));

  await expect(app.getByText('Hello, Inès')).toBeVisible();
});

test('keeps the picked birth date on a phone west of UTC', async ({ openApp, t }) => {
  const app = await openApp({ timezoneId: 'America/Los_Angeles' });
  await fillSignUpForm(app, t, { phone: generatePhone(), birthDate: '2000-01-01' });
  const response = app.page.waitForResponse('**/auth/signup');

  await app.getButton('Create my account').click();

  expect(await (await response).json()).toMatchObject({ user: { birthDate: '2000-01-01' } });
});

test('logs in after a password reset by SMS', async ({ openApp }) => {
  const { email, phone } = await createDeliverer();
  const app = await openApp();

  await app.getButton('Log in').click();
  await app.getByLabel('E-mail').fill(email);
  await app.getButton('Forgot your password?').click();
  await app.getButton('Continue').click();
  await app.getByLabel('6-digit code').fill(await readVerificationCode(phone));
  await app.getByLabel('New password').fill('another-horse-77');
  await app.getButton('Save and log in').click();

  await expect(app.getByText('Hello, Camille')).toBeVisible();
});
