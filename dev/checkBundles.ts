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

function exportBundles(...extraArguments: string[]): void {
  // The Hermes compiler has no Linux Arm build; the minified JavaScript is measured there instead.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    'expo',
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...extraArguments,
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function checkSize(platform: string): void {
  const { size } = statSync(getBundlePath(platform));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
}

function checkSources(platform: string): void {
  const sourceMap = readFileSync(`${getBundlePath(platform)}.map`, 'utf8');
  const sources: string[] = JSON.parse(sourceMap).sources;
  assert.ok(
    sources.includes(PRODUCTION_ENTRY),
    `The ${platform} bundle lacks ${PRODUCTION_ENTRY}.`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.deepEqual(developmentSources, []);
}

// A source map takes the debug information out of a bundle, so the size is measured without one.
exportBundles();
PLATFORMS.forEach(checkSize);
exportBundles('--source-maps');
PLATFORMS.forEach(checkSources);
