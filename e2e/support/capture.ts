import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/environment';

import type { App } from './app';

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 8;

// Rules about HTML documents and keyboard focus, which have no counterpart in the phone app.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'document-title', 'scrollable-region-focusable'];

/** Waits for two equal frames. Gives up after `MAX_FRAME_COUNT`, since a spinner never stops. */
async function waitForStableFrame(page: Page): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let index = 0; index < MAX_FRAME_COUNT; index++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ animations: 'disabled', scale: 'css', type: 'jpeg' });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  await waitForStableFrame(page);
  await page.screenshot({
    animations: 'disabled',
    path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`),
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Writes `screenshots/<variant>/<name>.png`. The primary project writes the variants `light` and
 * `dark` and runs the accessibility scan; any other project writes the variant of its own name.
 */
export async function capture({ page }: App, name: string): Promise<void> {
  const { project } = test.info();
  if (!project.metadata.isPrimary) return saveScreenshot(page, project.name, name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'dark', name);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, 'light', name);
  expect.soft(await listSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}
