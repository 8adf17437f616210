import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { runExpo } from './expo-cli';
import { startLoopbackServer, type LoopbackServer } from './loopback-server';
import { DEV_DIRECTORY } from './paths';

/** Exports the preview as a production web build and serves it on a free port. */
export async function serveProductionPreview(): Promise<LoopbackServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'ngwee-preview-'));
  await runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const server = await startLoopbackServer(sirv(outputDirectory, { etag: true }));
  return {
    ...server,
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
