import qrcode from 'qrcode-terminal';

import { readDemoAccounts } from './server';

type Addresses = { apiUrl: string; expoUrl?: string; previewUrl: string };

export const READY_MESSAGE = 'Cabas is running. Ctrl-C stops everything.';

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(16)}${value}`);
}

export function printSummary({ apiUrl, expoUrl, previewUrl }: Addresses): void {
  console.log();
  if (expoUrl) {
    qrcode.generate(expoUrl, { small: true });
    printRow('Phone', `${expoUrl} (scan the QR code to open it in Expo Go)`);
  } else {
    printRow('Phone', 'No local network found. Join one and restart, or set LAN_ADDRESS.');
  }
  printRow('Preview', previewUrl);
  printRow('API', apiUrl);
  printRow('Admin site', `${apiUrl}/admin/`);
  printRow('SMS codes', 'server/var/sms.jsonl (no SMS is sent; mail is printed here)');

  console.log('\n  Demo logins');
  for (const { role, email, password } of readDemoAccounts()) {
    printRow(role, `${email.padEnd(32)} ${password}`);
  }
  console.log(`\n${READY_MESSAGE}\n`);
}
