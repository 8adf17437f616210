import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';

export interface FeedRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  ifNoneMatch: string | null;
  /** The request body as sent. */
  text: string | null;
}

/** `body` is sent as JSON and `text` verbatim. A stall lasts until the client aborts. */
export type FeedReply =
  | { status?: number; body?: unknown; text?: string; etag?: string; delayMs?: number }
  | 'stall'
  | 'network-error';

type ReplySource = FeedReply | ((request: FeedRequest) => FeedReply | Promise<FeedReply>);

/** An axios transport that answers from memory. A path without a reply is a network error. */
export class FakeFeed {
  readonly requests: FeedRequest[] = [];
  private readonly replies = new Map<string, ReplySource>();

  constructor(private readonly isReachable: () => boolean = () => true) {}

  setReply(path: string, reply: ReplySource): void {
    this.replies.set(path, reply);
  }

  getRequests(path: string): FeedRequest[] {
    return this.requests.filter((request) => request.path === path);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request: FeedRequest = {
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '',
      params: config.params ?? {},
      ifNoneMatch: config.headers.get('If-None-Match')?.toString() ?? null,
      text: config.data ?? null,
    };
    this.requests.push(request);
    const source = this.isReachable() ? this.replies.get(request.path) : undefined;
    const reply = typeof source === 'function' ? await source(request) : source;
    if (reply === undefined || reply === 'network-error') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (reply === 'stall') {
      return new Promise((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      });
    }
    if (reply.delayMs !== undefined) {
      await new Promise((resolve) => setTimeout(resolve, reply.delayMs));
    }
    const isNotModified = reply.etag !== undefined && reply.etag === request.ifNoneMatch;
    return {
      status: isNotModified ? 304 : (reply.status ?? 200),
      statusText: '',
      headers: reply.etag === undefined ? {} : { etag: reply.etag },
      data: isNotModified ? '' : (reply.text ?? JSON.stringify(reply.body ?? null)),
      config,
    };
  };
}
