import { cp, mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json';

const sourceDirectory = join(import.meta.dirname, 'src');
/** `tsx build.ts DIRECTORY` writes to `DIRECTORY/dist`. */
const outputDirectory = resolve(process.argv[2] ?? import.meta.dirname, 'dist');

async function copyAssets(): Promise<void> {
  for (const entry of await readdir(sourceDirectory, { recursive: true, withFileTypes: true })) {
    const path = relative(sourceDirectory, join(entry.parentPath, entry.name));
    if (!entry.isFile() || path.endsWith('.ts') || path.includes('fixtures')) continue;
    await mkdir(dirname(join(outputDirectory, path)), { recursive: true });
    await cp(join(sourceDirectory, path), join(outputDirectory, path));
  }
}

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: ['main.ts', 'staff.ts', 'printWorker.ts'].map((name) => join(sourceDirectory, name)),
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The workspaces are TypeScript and are bundled. Everything else loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@cobbletale/')),
});
await cp(join(import.meta.dirname, 'migrations'), join(outputDirectory, 'migrations'), {
  recursive: true,
});
await copyAssets();
