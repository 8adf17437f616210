import { CanceledError, type AxiosAdapter, type AxiosProgressEvent } from 'axios';
import * as v from 'valibot';

import type { FeedReply } from '../../test-support/fake-feed';
import { createFakeServices } from '../../test-support/fake-services';
import { FeedClient } from './feed-client';

const schema = v.object({ count: v.number() });

function requestWithReply(reply: FeedReply, etag?: string) {
  const services = createFakeServices();
  services.feed.setReply('/path', reply);
  return new FeedClient(services).get('/path', { schema, etag, maximumBytes: 100 });
}

function requestWithAdapter(httpAdapter: AxiosAdapter) {
  const client = new FeedClient({ ...createFakeServices(), httpAdapter });
  return client.get('/path', { schema, maximumBytes: 100 });
}

afterEach(() => jest.useRealTimers());

describe('FeedClient', () => {
  it('returns the validated body and its ETag', async () => {
    expect(await requestWithReply({ body: { count: 1 }, etag: '"a"' })).toEqual({
      status: 'ok',
      body: { count: 1 },
      etag: '"a"',
    });
  });

  it('reports not-modified for a matching ETag', async () => {
    expect(await requestWithReply({ etag: '"a"' }, '"a"')).toEqual({ status: 'not-modified' });
  });

  it.each<[string, FeedReply, string]>([
    ['a Wi-Fi login page with status 200', { text: '<html>Sign in</html>' }, 'not-json'],
    ['an empty body', { text: '' }, 'not-json'],
    ['JSON of another shape', { body: { count: 'one' } }, 'invalid-body'],
    ['a body above the limit in bytes', { body: { count: 1, pad: 'é'.repeat(50) } }, 'too-large'],
    ['status 500', { status: 500 }, 'http-status'],
    ['status 304 to an unconditional request', { status: 304 }, 'http-status'],
    ['a refused connection', 'network-error', 'network'],
  ])('fails on %s', async (_name, reply, reason) => {
    expect(await requestWithReply(reply)).toMatchObject({ status: 'failed', reason });
  });

  it('aborts at 10 s, even if the transport never settles', async () => {
    jest.useFakeTimers();
    const onAbort = jest.fn();
    const result = requestWithAdapter((config) => {
      config.signal?.addEventListener?.('abort', onAbort);
      return new Promise(() => undefined);
    });
    await jest.advanceTimersByTimeAsync(9_999);
    expect(onAbort).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onAbort).toHaveBeenCalled();
    expect(await result).toEqual({ status: 'failed', reason: 'timeout' });
  });

  it('aborts a download as soon as it passes the size limit', async () => {
    const result = await requestWithAdapter(
      (config) =>
        new Promise((_resolve, reject) => {
          config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
          config.onDownloadProgress?.({ loaded: 101 } as AxiosProgressEvent);
        }),
    );
    expect(result).toEqual({ status: 'failed', reason: 'too-large' });
  });
});
