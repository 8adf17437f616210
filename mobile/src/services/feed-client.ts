import { create, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as v from 'valibot';

import { getByteLength } from './byte-length';
import { parseJson } from './parse-json';
import { raceWithTimeout, TIMED_OUT } from './timeout';
import type { Services } from './types';

export const REQUEST_TIMEOUT_MS = 10_000;
const DEFAULT_MAXIMUM_BYTES = 1_000_000;

export interface FeedFailure {
  status: 'failed';
  reason: 'timeout' | 'network' | 'http-status' | 'too-large' | 'not-json' | 'invalid-body';
  httpStatus?: number;
}

export type FeedResult<Body> =
  { status: 'ok'; body: Body; etag: string | null } | { status: 'not-modified' } | FeedFailure;

interface GetOptions<Body> {
  schema: v.GenericSchema<unknown, Body>;
  params?: Record<string, string>;
  maximumBytes?: number;
  /** Makes the request conditional. */
  etag?: string | null;
}

type Exchange = { status: 'answered'; response: AxiosResponse<string> } | FeedFailure;

/** Calls the app's own server with a deadline and a size limit. No method rejects. */
export class FeedClient {
  private readonly http: AxiosInstance;

  constructor({ configuration, httpAdapter }: Pick<Services, 'configuration' | 'httpAdapter'>) {
    this.http = create({
      baseURL: configuration.apiUrl,
      adapter: httpAdapter,
      responseType: 'text',
      validateStatus: null,
    });
  }

  async get<Body>(path: string, options: GetOptions<Body>): Promise<FeedResult<Body>> {
    const { schema, params, etag, maximumBytes = DEFAULT_MAXIMUM_BYTES } = options;
    const headers = etag ? { 'If-None-Match': etag } : {};
    const exchange = await this.send({ method: 'GET', url: path, params, headers }, maximumBytes);
    if (exchange.status === 'failed') {
      return exchange;
    }
    const { response } = exchange;
    if (response.status === 304 && etag) {
      return { status: 'not-modified' };
    }
    if (response.status !== 200) {
      return { status: 'failed', reason: 'http-status', httpStatus: response.status };
    }
    return parseResponse(response, schema, maximumBytes);
  }

  /** Returns the HTTP status of the reply, or null if there was none. */
  async post(path: string, body: unknown): Promise<number | null> {
    const exchange = await this.send(
      { method: 'POST', url: path, data: body },
      DEFAULT_MAXIMUM_BYTES,
    );
    return exchange.status === 'answered' ? exchange.response.status : null;
  }

  // On Android, axios's `timeout` may not fire once the headers have arrived, and the XHR adapter
  // ignores `maxContentLength`, so both limits are enforced here.
  private async send(request: AxiosRequestConfig, maximumBytes: number): Promise<Exchange> {
    const controller = new AbortController();
    try {
      const pendingResponse = this.http.request<string>({
        ...request,
        signal: controller.signal,
        onDownloadProgress: ({ loaded, total = 0 }) => {
          if (Math.max(loaded, total) > maximumBytes) {
            controller.abort();
          }
        },
      });
      const response = await raceWithTimeout(pendingResponse, REQUEST_TIMEOUT_MS);
      if (response === TIMED_OUT) {
        controller.abort();
        return { status: 'failed', reason: 'timeout' };
      }
      return { status: 'answered', response };
    } catch {
      return { status: 'failed', reason: controller.signal.aborted ? 'too-large' : 'network' };
    }
  }
}

function parseResponse<Body>(
  response: AxiosResponse<string>,
  schema: v.GenericSchema<unknown, Body>,
  maximumBytes: number,
): FeedResult<Body> {
  if (getByteLength(response.data) > maximumBytes) {
    return { status: 'failed', reason: 'too-large' };
  }
  const json = parseJson(response.data);
  if (json === undefined) {
    return { status: 'failed', reason: 'not-json' };
  }
  const parsed = v.safeParse(schema, json, { abortEarly: true });
  if (!parsed.success) {
    return { status: 'failed', reason: 'invalid-body' };
  }
  const etag: unknown = response.headers.etag;
  return { status: 'ok', body: parsed.output, etag: typeof etag === 'string' ? etag : null };
}
