import { spawn, spawnSync, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { hasExited } from './process-group';

export const DEV_SERVER_ENTRY_POINT = path.join(DEV_DIRECTORY, 'server/run.py');
const HEALTH_POLL_INTERVAL_MS = 200;

/** Throws a one-line instruction if Poetry or the server's packages are missing. */
export function assertServerIsInstalled(): void {
  if (spawnSync('poetry', ['--version']).error) {
    throw new Error('Poetry is not on PATH. Install it with `pipx install poetry`.');
  }
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    throw new Error("The server's packages are missing. Run `poetry -C server install`.");
  }
}

/** Starts the dev entry point, which creates, migrates and seeds the database at DATABASE_URL. */
export function spawnDevServer(
  environment: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  return spawn('poetry', ['run', 'python', DEV_SERVER_ENTRY_POINT], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio,
  });
}

/** Returns true once `serverUrl` passes its health check, or false if `server` exits first. */
export async function waitUntilHealthy(server: ChildProcess, serverUrl: string): Promise<boolean> {
  while (!hasExited(server)) {
    const response = await fetch(`${serverUrl}/health`).catch(() => undefined);
    if (response?.ok) {
      return true;
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}
