import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import {
  DEV_SERVER_ENTRY_POINT,
  spawnDevServer,
  waitUntilHealthy,
} from '../../dev/support/dev-server';
import { findFreePort } from '../../dev/support/loopback-server';
import { SERVER_DIRECTORY } from '../../dev/support/paths';
import { stopProcess } from '../../dev/support/process-group';

const runProgram = promisify(execFile);

export interface RealServer {
  url: string;
  /** Runs a `flask` command on this server's database and returns its standard output. */
  runCommand(...commandArguments: string[]): Promise<string>;
  /** Returns what the server has logged so far, printed mail included. */
  getOutput(): string;
  close(): Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///ngwee_dev');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Starts the Flask server on loopback, on a new database that holds the dev seed. */
export async function startRealServer(): Promise<RealServer> {
  const databaseName = `ngwee_e2e_${randomUUID().replaceAll('-', '')}`;
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: buildDatabaseUrl(databaseName),
    API_HOST: '127.0.0.1',
    API_PORT: String(port),
    PYTHONUNBUFFERED: '1',
  };
  const server = spawnDevServer(environment, ['ignore', 'pipe', 'pipe']);
  let output = '';
  for (const stream of [server.stdout, server.stderr]) {
    stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }

  async function close(): Promise<void> {
    await stopProcess(server);
    const statement = `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`;
    await runProgram('psql', ['--dbname', buildDatabaseUrl('postgres'), '--command', statement]);
  }

  if (!(await waitUntilHealthy(server, url))) {
    await close().catch(() => undefined);
    throw new Error(`The server exited before it passed its health check:\n${output}`);
  }
  return {
    url,
    async runCommand(...commandArguments) {
      const { stdout } = await runProgram(
        'poetry',
        ['run', 'flask', '--app', DEV_SERVER_ENTRY_POINT, ...commandArguments],
        { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } },
      );
      return stdout;
    },
    getOutput: () => output,
    close,
  };
}
