import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  url: string;
  port: number;
  close(): Promise<void>;
}

/** Serves `handleRequest` on 127.0.0.1. With `port` 0 the system assigns a free port. */
export async function startLoopbackServer(
  handleRequest: RequestListener,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://127.0.0.1:${boundPort}`,
    port: boundPort,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function findFreePort(): Promise<number> {
  const server = await startLoopbackServer(() => undefined);
  await server.close();
  return server.port;
}
