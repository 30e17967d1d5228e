// Exports the production entry for iOS and Android, and checks each bundle's size and sources.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, MOBILE_DIRECTORY } from './environment';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 8_000_000;
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const PRODUCTION_ENTRY = '/mobile/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|mobile\/test|node_modules\/cabas-preview)\//;

function exportBundles(): void {
  // The Hermes compiler has no Linux Arm build; the minified JavaScript is measured there instead.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    'expo',
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform: string): void {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
  assert.ok(
    sources.includes(PRODUCTION_ENTRY),
    `The ${platform} bundle lacks ${PRODUCTION_ENTRY}.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
