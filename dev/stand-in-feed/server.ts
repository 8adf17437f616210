import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { startLoopbackServer, type LoopbackServer } from '../support/loopback-server';
import { createFxLatest, findFxPoints } from './fx-fixtures';
import { createCorruptPack, createNewerPack, readBundledPack } from './pack-fixtures';
import { DEFAULT_SCENARIO, type FeedScenario } from './scenario';

/** Longer than the app's 10 s timeout. */
const SLOW_REPLY_DELAY_MS = 12_000;

interface Reply {
  status: number;
  body: unknown;
}

export interface StandInFeed extends LoopbackServer {
  /** Applies to every later request. */
  setScenario(changes: Partial<FeedScenario>): void;
  /** The path and query of each request so far, preflights aside. */
  requestedPaths: string[];
  /** The body of each `POST /crash-reports` so far. */
  crashReports: string[];
}

function createErrorReply(status: number, code: string, message: string): Reply {
  return { status, body: { error: { code, message } } };
}

function createPackReply(mode: FeedScenario['pack']): Reply {
  if (mode === 'corrupt') {
    return { status: 200, body: createCorruptPack() };
  }
  return { status: 200, body: mode === 'newer' ? createNewerPack() : readBundledPack() };
}

function createFxLatestReply(mode: FeedScenario['fx']): Reply {
  return mode === 'empty'
    ? createErrorReply(404, 'not_found', 'No exchange rate is stored.')
    : { status: 200, body: createFxLatest() };
}

function createFxHistoryReply(mode: FeedScenario['fx'], query: URLSearchParams): Reply {
  const pair = query.get('pair') ?? '';
  const points = findFxPoints(pair, query.get('range') ?? '');
  return points === undefined
    ? createErrorReply(422, 'invalid_request', 'Unknown pair or range.')
    : { status: 200, body: { pair, points: mode === 'empty' ? [] : points } };
}

function sendJson(response: ServerResponse, { status, body }: Reply): void {
  const json = JSON.stringify(body);
  const etag = `"${createHash('sha256').update(json).digest('hex')}"`;
  if (status === 200 && response.req.headers['if-none-match'] === etag) {
    response.writeHead(304, { ETag: etag }).end();
    return;
  }
  response.writeHead(status, { 'Content-Type': 'application/json', ETag: etag }).end(json);
}

/** Sends `reply`, or the fault that `mode` names. */
function sendInMode(
  response: ServerResponse,
  mode: FeedScenario['pack' | 'fx'],
  reply: Reply,
): void {
  switch (mode) {
    case 'slow':
      setTimeout(() => sendJson(response, reply), SLOW_REPLY_DELAY_MS).unref();
      return;
    case 'stall':
      response.writeHead(200, { 'Content-Type': 'application/json' }).write('{');
      return;
    case 'html':
      response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>');
      return;
    case 'error':
      return sendJson(response, createErrorReply(500, 'internal_server_error', 'Simulated error.'));
    default:
      return sendJson(response, reply);
  }
}

/** Starts a feed on loopback. Each instance has its own scenario, so tests do not share one. */
export async function startStandInFeed(port = 0): Promise<StandInFeed> {
  const scenario = { ...DEFAULT_SCENARIO };
  const requestedPaths: string[] = [];
  const crashReports: string[] = [];

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    response.setHeader('Access-Control-Expose-Headers', 'ETag');
    response.setHeader('Cache-Control', 'no-store');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    const { pathname, search, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
    requestedPaths.push(pathname + search);
    switch (`${request.method} ${pathname}`) {
      case 'GET /rate-pack/latest':
        return sendInMode(response, scenario.pack, createPackReply(scenario.pack));
      case 'GET /fx/latest':
        return sendInMode(response, scenario.fx, createFxLatestReply(scenario.fx));
      case 'GET /fx/history':
        return sendInMode(response, scenario.fx, createFxHistoryReply(scenario.fx, searchParams));
      case 'POST /crash-reports':
        crashReports.push(await text(request));
        response.writeHead(202).end();
        return;
      default:
        return sendJson(response, createErrorReply(404, 'not_found', 'Unknown path.'));
    }
  }

  const server = await startLoopbackServer((request, response) => {
    handleRequest(request, response).catch((error: Error) => response.destroy(error));
  }, port);
  return {
    ...server,
    requestedPaths,
    crashReports,
    setScenario: (changes) => void Object.assign(scenario, changes),
  };
}
