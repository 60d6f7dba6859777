import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { createApiClient, type ApiClient } from './apiClient';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');

export const runProgram = promisify(execFile);

export type ServerProcess = ApiClient & {
  url: string;
  pid: number | undefined;
  waitForLog: (message: string) => Promise<Record<string, unknown>>;
  /** Sends `signal` and returns the exit code. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
};

export type ProductionBundle = {
  startServer: (environment: Record<string, string>) => Promise<ServerProcess>;
  runStaff: (environment: Record<string, string>, ...staffArguments: string[]) => Promise<string>;
  /** Kills the servers that are still running, and deletes the bundle. */
  remove: () => Promise<void>;
};

/** Builds the server into a directory of its own, from which neither sources nor migrations resolve. */
export async function buildProductionBundle(): Promise<ProductionBundle> {
  const directory = await mkdtemp(join(SERVER_DIRECTORY, '.build-'));
  try {
    await runProgram(process.execPath, ['--import', 'tsx', 'build.ts', directory], {
      cwd: SERVER_DIRECTORY,
    });
  } catch (error) {
    await rm(directory, { recursive: true });
    throw error;
  }
  const stopFunctions: ServerProcess['stop'][] = [];

  return {
    async startServer(env) {
      const child = spawn(process.execPath, ['dist/main.js'], {
        cwd: directory,
        env: { ...process.env, ...env },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exit = once(child, 'close');
      const logLines = createInterface(child.stdout);

      const stop: ServerProcess['stop'] = async (signal) => {
        child.kill(signal);
        return (await exit)[0];
      };
      const waitForLog: ServerProcess['waitForLog'] = (message) =>
        new Promise((resolve, reject) => {
          logLines.on('line', (line) => {
            if (line.includes(message)) resolve(JSON.parse(line));
          });
          void exit.then(() => reject(new Error(`The server exited before logging "${message}"`)));
        });

      stopFunctions.push(stop);
      const url = `http://127.0.0.1:${(await waitForLog('Server ready')).port}`;
      return { ...createApiClient(url), url, pid: child.pid, waitForLog, stop };
    },

    async runStaff(env, ...staffArguments) {
      const { stdout } = await runProgram(process.execPath, ['dist/staff.js', ...staffArguments], {
        cwd: directory,
        env: { ...process.env, ...env },
      });
      return stdout;
    },

    async remove() {
      await Promise.all(stopFunctions.map((stop) => stop('SIGKILL')));
      await rm(directory, { recursive: true });
    },
  };
}
