import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_ROOT, runExpoExport } from '../stack/expoCli';

const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'dist');
const MAX_ANDROID_BYTES = 8_000_000;
const UNSHIPPED_SOURCE = /^\/?(dev|test|e2e|bench|server)\//;

type PlatformExport = { bundle: string; assets: { path: string }[] };

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function checkSources(platform: string, { bundle }: PlatformExport): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.ts'))
    throw new Error(`The ${platform} source map does not list /index.ts`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
}

function checkSize(platform: string, { bundle, assets }: PlatformExport): void {
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  const bytes = [...paths].reduce(
    (total, path) => total + statSync(join(OUTPUT_DIRECTORY, path)).size,
    0,
  );
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of code and assets`);
  if (platform === 'android' && bytes > MAX_ANDROID_BYTES)
    throw new Error(
      `The android export has ${bytes} bytes, over the limit of ${MAX_ANDROID_BYTES}`,
    );
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpoExport([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  ...bytecodeFlags,
]);

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  checkSources(platform, platformExport);
  checkSize(platform, platformExport);
}
