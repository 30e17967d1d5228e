import { type App, createDeliverer, createOrder, createStore, expect, test } from '../support';

async function openDeleteAccount(app: App): Promise<void> {
  await app.getByRole('tab', { name: 'My profile' }).click();
  await app.getButton('Delete account').click();
}

test('blocks the deletion with an explanation during a collected delivery', async ({ openApp }) => {
  const deliverer = await createDeliverer();
  const order = await createOrder({ store: await createStore(), status: 'collected', deliverer });
  const app = await openApp({ account: deliverer });

  await openDeleteAccount(app);

  await expect(app.getByText(/You have a delivery under way/)).toBeVisible();
  await expect(app.getByText(`Order ${order.orderRef}`)).toBeVisible();
  await expect(app.getButton('Delete my account')).toBeDisabled();
});

test('deletes the account after the warning about its balance', async ({ openApp }) => {
  const deliverer = await createDeliverer();
  await createOrder({ store: await createStore(), status: 'delivered', deliverer, tipCents: 750 });
  const app = await openApp({ account: deliverer });

  await openDeleteAccount(app);
  await app.getByLabel('Password', { exact: true }).fill(deliverer.password);
  await app.getButton('Delete my account').click();
  await expect(app.getByText('Give up €7.50?')).toBeVisible();
  await app.getButton('Give it up and delete').click();

  await expect(app.getByText('Your account is deleted')).toBeVisible();
  await app.getButton('OK').click();
  await expect(app.getButton('Create my account')).toBeVisible();
});
