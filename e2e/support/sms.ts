import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { VAR_DIRECTORY } from '../stack/settings';

const SMS_FILE = path.join(VAR_DIRECTORY, 'sms.jsonl');
const LINK = /https?:\/\/\S+/;

/** Returns the bodies sent so far to `phone` (E.164), oldest first. */
export function listSms(phone: string): string[] {
  if (!existsSync(SMS_FILE)) return [];
  const completeLines = readFileSync(SMS_FILE, 'utf8').split('\n').slice(0, -1);
  return completeLines
    .map((line): { to: string; body: string } => JSON.parse(line))
    .filter((sms) => sms.to === phone)
    .map((sms) => sms.body);
}

/** Waits until the latest value that `extract` finds in an SMS differs from `previousValue`. */
async function waitForSmsValue(
  phone: string,
  extract: (body: string) => string | undefined,
  previousValue?: string,
): Promise<string> {
  const getLatestValue = (): string => listSms(phone).map(extract).findLast(Boolean) ?? '';
  await expect(() => expect(['', previousValue]).not.toContain(getLatestValue()), {
    message: `No new matching SMS was sent to ${phone}.`,
  }).toPass({ intervals: [100], timeout: 30_000 });
  return getLatestValue();
}

function extractCode(body: string, digitCount: number): string | undefined {
  return body.replace(LINK, '').match(new RegExp(`\\b\\d{${digitCount}}\\b`))?.[0];
}

export function readVerificationCode(phone: string, previousCode?: string): Promise<string> {
  return waitForSmsValue(phone, (body) => extractCode(body, 6), previousCode);
}

export function readHandoverCode(phone: string, previousCode?: string): Promise<string> {
  return waitForSmsValue(phone, (body) => extractCode(body, 4), previousCode);
}

export function readSmsLink(phone: string, previousLink?: string): Promise<string> {
  return waitForSmsValue(phone, (body) => body.match(LINK)?.[0], previousLink);
}
