import * as v from 'valibot';

import { FakeStorage } from '../../test-support/fake-storage';
import { VersionedStorage } from './versioned-storage';

const NEWER_FORMAT_TEXT = '{"formatVersion":2,"value":{"future":true}}';

function createStorage(entries: Record<string, string> = {}) {
  const backend = new FakeStorage(Object.entries(entries));
  return { backend, storage: new VersionedStorage(backend) };
}

describe('VersionedStorage', () => {
  it('writes a value in an envelope of format version 1', async () => {
    const { backend, storage } = createStorage();
    await storage.write('key', ['paye']);
    expect(backend.entries.get('key')).toBe('{"formatVersion":1,"value":["paye"]}');
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"val', 'corrupt'],
    ['a value without an envelope', '"text"', 'corrupt'],
    ['a value of the wrong type', '{"formatVersion":1,"value":5}', 'corrupt'],
    ['a newer format', NEWER_FORMAT_TEXT, 'newer-format'],
  ])('reports %s', async (_name, text, expectedStatus) => {
    const { storage } = createStorage({ key: text });
    expect(await storage.read('key', v.string())).toEqual({ status: expectedStatus });
  });

  it('does not overwrite a value of a newer format', async () => {
    const { backend, storage } = createStorage({ key: NEWER_FORMAT_TEXT });
    expect(await storage.write('key', 'new')).toBe('failed');
    expect(backend.entries.get('key')).toBe(NEWER_FORMAT_TEXT);
  });

  it('does not overwrite a key that cannot be read', async () => {
    const { backend, storage } = createStorage({ key: 'original' });
    backend.failOperations('read');
    expect(await storage.write('key', 'new')).toBe('failed');
    expect(backend.entries.get('key')).toBe('original');
  });

  it('copies a corrupt value aside before replacing it', async () => {
    const { backend, storage } = createStorage({ key: '{"trunc' });
    expect(await storage.write('key', 'new')).toBe('saved');
    expect(backend.entries.get('corrupt/key')).toBe('{"trunc');
  });

  it('refuses a value that Android could not read back', async () => {
    const { backend, storage } = createStorage();
    expect(await storage.write('key', 'é'.repeat(1_100_000))).toBe('failed');
    expect(backend.entries.size).toBe(0);
  });

  it('applies concurrent updates of one key in call order', async () => {
    const { storage } = createStorage();
    const schema = v.array(v.number());
    await Promise.all([1, 2, 3].map((n) => storage.update('key', schema, (a = []) => [...a, n])));
    expect(await storage.read('key', schema)).toEqual({ status: 'found', value: [1, 2, 3] });
  });

  it('reads the other keys of a prefix when one row is too large to read', async () => {
    const { storage } = createStorage({ 'item/large': 'x'.repeat(2_200_000) });
    await storage.write('item/small', 'text');
    expect(await storage.readAll('item/', v.string())).toEqual([
      { key: 'item/large', status: 'failed' },
      { key: 'item/small', status: 'found', value: 'text' },
    ]);
  });

  describe('when the store is full', () => {
    async function createFullStorage() {
      const { backend, storage } = createStorage();
      await storage.write('cache/rates', 'x'.repeat(1_000));
      await storage.write('saved/old', 'old');
      backend.exhaustCapacity();
      return { backend, storage };
    }

    it('evicts the cache to store user data', async () => {
      const { backend, storage } = await createFullStorage();
      expect(await storage.write('saved/new', 'new')).toBe('saved');
      expect([...backend.entries.keys()]).toEqual(['saved/old', 'saved/new']);
    });

    it('reports storage-full and keeps user data if eviction is not enough', async () => {
      const { backend, storage } = await createFullStorage();
      expect(await storage.write('saved/new', 'x'.repeat(5_000))).toBe('storage-full');
      expect([...backend.entries.keys()]).toEqual(['saved/old']);
    });

    it('evicts nothing for another cache entry', async () => {
      const { backend, storage } = await createFullStorage();
      expect(await storage.write('cache/history', 'new')).toBe('storage-full');
      expect(backend.entries.has('cache/rates')).toBe(true);
    });
  });
});
