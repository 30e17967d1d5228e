import {
  createAgent,
  createDeliverer,
  createOrder,
  createStore,
  dropResponses,
  expect,
  readHandoverCode,
  setOffline,
  test,
} from '../support';
import { choosePhoto, sendAgentReply, sendWrongCodes } from '../support/chat';

test('a deliverer and an agent resolve a locked code live', async ({ openApp }) => {
  const deliverer = await createDeliverer();
  const order = await createOrder({ store: await createStore(), status: 'collected', deliverer });
  const firstCode = await readHandoverCode(order.recipientPhone);
  const wrongCode = await sendWrongCodes(order, deliverer, 4);
  const agentApp = await openApp({ account: await createAgent() });
  const app = await openApp({ account: deliverer });

  await app.getByRole('tab', { name: 'Deliveries' }).click();
  await app.getByRole('tab', { name: 'In progress' }).click();
  await app.getByText('Marché Bellevue').click();
  await app.getByLabel('Handover code').fill(wrongCode);
  await app.getButton('Complete delivery').click();
  await expect(app.getByText('The handover is locked after 5 wrong codes')).toBeVisible();

  await agentApp.getByText(order.orderRef).click();
  await agentApp.getButton(new RegExp(`^Order ${order.orderRef}`)).click();
  await agentApp.getButton('Unlock with a new code').click();
  await agentApp.getByLabel('Reason').fill('The recipient read an old code');
  await agentApp.getButton('Unlock with a new code').click();
  await expect(agentApp.getByText('New code sent')).toBeVisible();
  await agentApp.getButton('Back').click();
  await agentApp.getByLabel('Write a message').fill('She has a new code now.');
  await agentApp.getButton('Send').click();

  await expect(app.getByText('She has a new code now.')).toBeVisible();
  await app.getButton(new RegExp(`^Order ${order.orderRef}`)).click();
  await app
    .getByLabel('Handover code')
    .fill(await readHandoverCode(order.recipientPhone, firstCode));
  await app.getButton('Complete delivery').click();
  await expect(app.getByText('Delivered. Thank you!')).toBeVisible();

  await expect(agentApp.getByText('Delivered', { exact: true })).toBeVisible();
  await agentApp.getButton('Resolve').click();
  await expect(agentApp.getByText('Marked as resolved')).toBeVisible();
});

test('an agent sees the photo that a deliverer sends', async ({ openApp }) => {
  const deliverer = await createDeliverer();
  const agentApp = await openApp({ account: await createAgent() });
  await agentApp.getByRole('tab', { name: 'Lookup' }).click();
  await agentApp.getByRole('searchbox').fill(deliverer.phone);
  await agentApp.getByText(deliverer.email).click();
  await agentApp.getButton('Open the conversation').click();
  const app = await openApp({ account: deliverer });

  await app.getButton('Chat with support').click();
  await app.getButton('Add a photo').click();
  await choosePhoto(app, 'Choose a photo');
  await app.getByLabel('Write a message').fill('Two eggs are broken');
  await app.getButton('Send').click();

  await expect(agentApp.getByText('Two eggs are broken')).toBeVisible();
  const photo = agentApp.getButton('Open the photo').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 960);
});

test('each message shows once after a lost response and a disconnection', async ({ openApp }) => {
  const deliverer = await createDeliverer();
  const app = await openApp({ account: deliverer });
  await app.getButton('Chat with support').click();
  await expect(app.getByText('Connected', { exact: true })).toBeVisible();
  await dropResponses(app, 'POST /chat');
  await app.getByLabel('Write a message').fill('Is the store open?');
  const lostResponse = app.page.waitForEvent(
    'requestfailed',
    (request) => request.method() === 'POST',
  );
  await app.getButton('Send').click();
  await lostResponse;

  await setOffline(app, true);
  await sendAgentReply(deliverer, 'Yes, until eight.');
  await setOffline(app, false);

  await expect(app.getByText('Yes, until eight.')).toHaveCount(1);
  await expect(app.getByText('Is the store open?')).toHaveCount(1);
  await expect(app.getByText('Not sent')).toBeHidden();
});
