import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { assertServerIsInstalled, spawnDevServer, waitUntilHealthy } from './support/dev-server';
import { startMetro } from './support/expo-cli';
import { findLanAddress } from './support/lan-address';
import { MOBILE_DIRECTORY } from './support/paths';
import { ProcessGroup } from './support/process-group';
import { runCommand } from './support/run-command';

const ALL_INTERFACES = '0.0.0.0';
const LOOPBACK = '127.0.0.1';

async function assertPortIsFree(variableName: string, host: string, port: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(Number(port), host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot listen on ${host}:${port} (${code}). Set ${variableName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
}

runCommand(async () => {
  const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });
  const { API_HOST = ALL_INTERFACES, API_PORT = '5050', METRO_PORT = '8081' } = process.env;
  const listensEverywhere = API_HOST === ALL_INTERFACES;
  const localUrl = `http://${listensEverywhere ? LOOPBACK : API_HOST}:${API_PORT}`;
  const phoneHost = listensEverywhere
    ? (findLanAddress(networkInterfaces()) ?? LOOPBACK)
    : API_HOST;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${phoneHost}:${API_PORT}`;

  assertServerIsInstalled();
  await assertPortIsFree('API_PORT', API_HOST, API_PORT);
  if (!values['server-only']) {
    await assertPortIsFree('METRO_PORT', API_HOST, METRO_PORT);
  }

  const processGroup = new ProcessGroup();
  const server = spawnDevServer({ API_HOST, API_PORT }, ['ignore', 'inherit', 'inherit']);
  processGroup.add(server);
  if (!(await waitUntilHealthy(server, localUrl))) {
    return;
  }
  console.log(`API address for the phone: ${apiUrl}`);

  if (!values['server-only']) {
    const hostArguments = API_HOST === LOOPBACK ? ['--localhost'] : [];
    processGroup.add(
      startMetro(MOBILE_DIRECTORY, ['--port', METRO_PORT, ...hostArguments], {
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
      }),
    );
  }
});
