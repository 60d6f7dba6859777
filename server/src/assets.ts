import { fileURLToPath } from 'node:url';

/** The absolute path of a non-TypeScript file under `src/`. The build copies these into `dist/`. */
export function resolveAssetPath(pathInSource: string): string {
  return fileURLToPath(new URL(pathInSource, import.meta.url));
}

export const IS_BUNDLED = import.meta.url.endsWith('.js');

export const MIGRATIONS_DIRECTORY = resolveAssetPath(IS_BUNDLED ? 'migrations' : '../migrations');
