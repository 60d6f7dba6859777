import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo from contacting its own services or downloading its DevTools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Runs an Expo command to its end, and throws if it fails. */
export async function runExpo(args: string[], environment?: Record<string, string>): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, environment), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}

/** Every export evaluates the root's config, which needs an HTTPS address. No check contacts this one. */
export function runExpoExport(args: string[]): Promise<void> {
  return runExpo(['export', ...args], { EXPO_PUBLIC_API_URL: 'https://api.example.com' });
}
