import path from 'node:path';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/environment';

import { type Account, createAgent } from './accounts';
import { callApi } from './api';
import type { App } from './app';
import type { Order } from './orders';
import { readHandoverCode } from './sms';

const MAX_WRONG_CODE_COUNT = 5;
const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'e2e', 'fixtures', 'damaged-goods.jpg');

/** Presses the button named `buttonName` and answers the file chooser with a photo. */
export async function choosePhoto(app: App, buttonName: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(buttonName).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}

export async function sendChatMessage(account: Account, text: string): Promise<void> {
  await callApi('POST', '/chat', { account, body: { text } });
}

/** Replies in the thread of `user` as a new agent, and returns the thread's id. */
export async function sendAgentReply(user: Account, text: string): Promise<string> {
  const account = await createAgent();
  const { id } = await callApi<{ id: string }>('POST', '/agent/threads', {
    account,
    body: { userId: user.id },
  });
  await callApi('POST', `/agent/threads/${id}/messages`, { account, body: { text } });
  return id;
}

/** Sends `count` wrong codes for a collected order, and returns the wrong code. */
export async function sendWrongCodes(
  order: Order,
  account: Account,
  count = MAX_WRONG_CODE_COUNT,
): Promise<string> {
  const code = (await readHandoverCode(order.recipientPhone)) === '0000' ? '1111' : '0000';
  for (let index = 0; index < count; index++) {
    await expect(
      callApi('POST', `/deliveries/${order.id}/handover`, { account, body: { code } }),
    ).rejects.toThrow(/invalid_handover_code|handover_locked/);
  }
  return code;
}
