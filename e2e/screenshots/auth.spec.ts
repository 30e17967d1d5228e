import { API_URL } from '../stack/settings';
import {
  capture,
  createDeliverer,
  expect,
  failRequests,
  generatePhone,
  holdRequests,
  setOffline,
  test,
} from '../support';
import { fillSignUpForm } from '../support/signUp';

test('welcome slides', async ({ openApp, t }) => {
  const app = await openApp();
  for (const position of [1, 2, 3]) {
    const dots = app.getButton(t('auth.welcome.nextSlide', { position, total: 3 }));
    await expect(dots).toBeVisible();
    await capture(app, `welcome-${position}`);
    await dots.click();
  }
});

test('empty sign-up form', async ({ openApp, t }) => {
  const app = await openApp();
  await app.getButton(t('auth.welcome.skip')).click();
  await capture(app, 'sign-up');
  await app.getByRole('radio', { name: t('auth.signUp.no') }).click();
  await app.getButton(t('auth.signUp.submit')).click();
  await capture(app, 'sign-up-errors');
});

test('sign-up with an unknown referral code', async ({ openApp, t }) => {
  const app = await openApp();
  await fillSignUpForm(app, t, { phone: generatePhone(), referralCode: 'K7M2QX00' });
  await app.getButton(t('auth.signUp.submit')).click();
  await expect(app.getByRole('alert')).toBeVisible();
  await app.getButton(t('legal.privacy.title')).scrollIntoViewIfNeeded();
  await capture(app, 'sign-up-referral-error');
});

test('phone verification', async ({ openApp, t }) => {
  const app = await openApp();
  await fillSignUpForm(app, t, { phone: generatePhone() });
  await app.getButton(t('auth.signUp.submit')).click();
  await app.getByLabel(t('auth.code.label')).fill('481');
  await capture(app, 'verify-phone');
  await app.getByLabel(t('auth.code.label')).fill('481516');
  await expect(app.getByRole('alert')).toBeVisible();
  await capture(app, 'verify-phone-error');
  await app.getButton(t('auth.code.wrongPhone')).click();
  await capture(app, 'verify-phone-correction');
});

test('login', async ({ openApp, t }) => {
  const { email } = await createDeliverer();
  const app = await openApp();
  await app.getButton(t('auth.login.submit')).click();
  await capture(app, 'login');
  await app.getByLabel(t('auth.fields.email')).fill(email);
  await app.getByLabel(t('auth.fields.password'), { exact: true }).fill('wrong-password');
  const release = await holdRequests(app, 'POST /auth/login');
  await app.getButton(t('auth.login.submit')).click();
  await capture(app, 'login-submitting');
  release();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture(app, 'login-error');
  await setOffline(app, true);
  await app.getButton(t('auth.login.submit')).click();
  await capture(app, 'login-offline');
});

test('password reset', async ({ openApp, t }) => {
  const { email } = await createDeliverer();
  const app = await openApp();
  await app.getButton(t('auth.login.submit')).click();
  await app.getByLabel(t('auth.fields.email')).fill(email);
  await app.getButton(t('auth.login.forgotPassword')).click();
  await capture(app, 'forgot-password');
  await app.getButton(t('common.continue')).click();
  await expect(app.getByLabel(t('auth.code.label'))).toBeVisible();
  await capture(app, 'reset-password');
});

test('terms', async ({ openApp, t }) => {
  const app = await openApp();
  await app.getButton(t('auth.welcome.skip')).click();
  await app.getButton(t('legal.terms.title')).click();
  await expect(app.getByText('Cabas Demo SAS')).toBeVisible();
  await capture(app, 'terms');
});

test('privacy policy without the operator’s details', async ({ openApp, t }) => {
  const app = await openApp({ beforeLoad: (app) => failRequests(app, 'GET /operator') });
  await app.getButton(t('auth.welcome.skip')).click();
  await app.getButton(t('legal.privacy.title')).click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture(app, 'privacy-error');
});

test('set-password page with a used link', async ({ openApp }) => {
  const app = await openApp({ url: `${API_URL}/set-password/used/link` });
  await capture(app, 'set-password-expired');
});
