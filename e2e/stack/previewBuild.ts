import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { concurrently } from 'concurrently';

import {
  EXPO_ENVIRONMENT,
  MOBILE_DIRECTORY,
  PREVIEW_DIRECTORY,
  ROOT_DIRECTORY,
} from '../../dev/environment';

export const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

const SOURCE_HASH_FILE = path.join(BUILD_DIRECTORY, 'source-hash');
const UNBUNDLED_NAME = /^(\..*|android|dist|ios|node_modules|test|.*\.test\.tsx?)$/;

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !UNBUNDLED_NAME.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
    });
}

function hashSources(): string {
  const hash = createHash('sha256');
  const files = [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...listSourceFiles(MOBILE_DIRECTORY),
    ...listSourceFiles(PREVIEW_DIRECTORY),
  ];
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the preview to `BUILD_DIRECTORY`, unless it already holds the current sources. */
export async function buildPreview(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_FILE) && readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) return;

  await concurrently(
    [
      {
        command: 'expo export --platform web --no-minify --max-workers 2 --output-dir dist',
        cwd: PREVIEW_DIRECTORY,
        env: EXPO_ENVIRONMENT,
      },
    ],
    { raw: true },
  ).result;
  writeFileSync(SOURCE_HASH_FILE, sourceHash);
}
