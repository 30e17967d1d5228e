import {
  type Account,
  type App,
  createDeliverer,
  createOrder,
  createRoute,
  createStore,
  expect,
  generatePhone,
  readVerificationCode,
  test,
} from '../support';
import { fillSignUpForm } from '../support/signUp';

async function openProfileItem(app: App, name: string): Promise<void> {
  await app.getByRole('tab', { name: 'My profile' }).click();
  await app.getButton(name).click();
}

test('pays €5 to both users and awards a badge after a referred first delivery', async ({
  openApp,
  t,
}) => {
  const referrer = await createDeliverer();
  const phone = generatePhone();
  const referredApp = await openApp();
  await fillSignUpForm(referredApp, t, { phone, referralCode: referrer.referralCode });
  const signUpResponse = referredApp.page.waitForResponse('**/auth/signup');
  await referredApp.getButton('Create my account').click();
  const { token, user }: { token: string; user: Account } = await (await signUpResponse).json();
  await referredApp.getByLabel('6-digit code').fill(await readVerificationCode(phone));
  await expect(referredApp.getByText('Hello, Inès')).toBeVisible();

  const deliverer = { ...user, token };
  await createOrder({ store: await createStore(), deliverer, status: 'delivered', tipCents: 600 });

  const referrerApp = await openApp({ account: referrer });
  for (const app of [referredApp, referrerApp]) {
    await app.getByRole('tab', { name: 'Wallet' }).click();
    await expect(app.getByText('+€5.00')).toBeVisible();
  }
  await openProfileItem(referrerApp, 'Badges');
  await referrerApp.getButton('Continue').click();
  await expect(referrerApp.getButton(/^First referral, earned/)).toBeVisible();
});

test('shows 75% on the dashboard after 4 deliveries, 3 of them from a route', async ({
  openApp,
}) => {
  const deliverer = await createDeliverer();
  const store = await createStore();
  const route = await createRoute({ deliverer, area: store.area });
  for (const routeId of [route.id, route.id, route.id, undefined]) {
    await createOrder({ store, deliverer, routeId, status: 'delivered' });
  }
  const app = await openApp({ account: deliverer });

  await openProfileItem(app, 'Dashboard');

  await expect(app.getByText('75%', { exact: true })).toBeVisible();
});

test('celebrates a new badge on only one of two phones', async ({ openApp }) => {
  const deliverer = await createDeliverer();
  const firstApp = await openApp({ account: deliverer });
  const secondApp = await openApp({ account: deliverer });
  await createRoute({ deliverer, area: (await createStore()).area });
  await expect(secondApp.getByText('Badge earned')).toBeVisible();

  await firstApp.getByText('Badge earned').click();

  await expect(firstApp.getByRole('heading', { name: 'First route' })).toBeVisible();
  await expect(secondApp.getByText('Badge earned')).toBeHidden();
});
