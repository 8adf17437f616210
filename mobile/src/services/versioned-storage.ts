import * as v from 'valibot';

import { getByteLength } from './byte-length';
import { decodeEnvelope, encodeEnvelope, type ReadResult } from './storage-envelope';
import type { KeyValueStorage } from './types';

/** Keys with this prefix hold data that can be fetched again; a full store evicts them. */
export const CACHE_KEY_PREFIX = 'cache/';
const CORRUPT_KEY_PREFIX = 'corrupt/';
/** Android stores a larger value but cannot read it back through its 2 MB cursor window. */
const MAXIMUM_VALUE_BYTES = 1_900_000;
const READ_BATCH_SIZE = 250;
/** SQLITE_FULL on Android, NSFileWriteOutOfSpaceError on iOS, and the Web Storage quota. */
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|space|Code=640|quota/i;

export type WriteOutcome = 'saved' | 'storage-full' | 'failed';
export type UpdateResult<Value> =
  { outcome: 'saved'; value: Value } | { outcome: Exclude<WriteOutcome, 'saved'> };

type KeyedResult<Value> = ReadResult<Value> & { key: string };
type Schema<Value> = v.GenericSchema<unknown, Value>;

/**
 * Stores JSON values in versioned envelopes. No method rejects, operations on one key run in call
 * order, and a key that could not be read or that holds a newer format is never overwritten.
 */
export class VersionedStorage {
  private readonly pendingOperations = new Map<string, Promise<unknown>>();

  constructor(private readonly backend: KeyValueStorage) {}

  read<Value>(key: string, schema: Schema<Value>): Promise<ReadResult<Value>> {
    return this.enqueue(key, () => this.readNow(key, schema));
  }

  /** Reads every key that starts with `keyPrefix`. Returns null if the keys cannot be listed. */
  async readAll<Value>(
    keyPrefix: string,
    schema: Schema<Value>,
  ): Promise<KeyedResult<Value>[] | null> {
    const keys = await this.listKeys(keyPrefix);
    if (keys === null) {
      return null;
    }
    const results: KeyedResult<Value>[] = [];
    for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
      const batchKeys = keys.slice(startIndex, startIndex + READ_BATCH_SIZE);
      results.push(...(await this.readBatch(batchKeys, schema)));
    }
    return results;
  }

  /** Replaces the value of `key`. Use `update` when the new value depends on the stored one. */
  async write(key: string, value: unknown): Promise<WriteOutcome> {
    const { outcome } = await this.update(key, v.unknown(), () => value);
    return outcome;
  }

  /** Applies `transform` to the stored value (undefined if missing or corrupt) and stores it. */
  update<Value>(
    key: string,
    schema: Schema<Value>,
    transform: (storedValue: Value | undefined) => Value,
  ): Promise<UpdateResult<Value>> {
    return this.enqueue(key, async () => {
      const stored = await this.readNow(key, schema);
      if (stored.status === 'failed' || stored.status === 'newer-format') {
        return { outcome: 'failed' };
      }
      if (stored.status === 'corrupt' && !(await this.backUpCorruptValue(key))) {
        return { outcome: 'failed' };
      }
      const value = transform(stored.status === 'found' ? stored.value : undefined);
      const outcome = await this.writeWithEviction(key, encodeEnvelope(value));
      return outcome === 'saved' ? { outcome, value } : { outcome };
    });
  }

  /** Returns whether `key` was removed. */
  remove(key: string): Promise<boolean> {
    return this.enqueue(key, () => this.removeNow(key));
  }

  private enqueue<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const previousOperation = this.pendingOperations.get(key) ?? Promise.resolve();
    const result = previousOperation.then(operation, operation);
    this.pendingOperations.set(key, result);
    return result.finally(() => {
      if (this.pendingOperations.get(key) === result) {
        this.pendingOperations.delete(key);
      }
    });
  }

  private async readNow<Value>(key: string, schema: Schema<Value>): Promise<ReadResult<Value>> {
    try {
      return decodeEnvelope(await this.backend.getItem(key), schema);
    } catch {
      return { status: 'failed' };
    }
  }

  private async readBatch<Value>(
    keys: string[],
    schema: Schema<Value>,
  ): Promise<KeyedResult<Value>[]> {
    try {
      const entries = await this.backend.multiGet(keys);
      return entries.map(([key, text]) => ({ key, ...decodeEnvelope(text, schema) }));
    } catch {
      // One unreadable row fails the whole multiGet; single reads recover the other rows.
      return Promise.all(keys.map(async (key) => ({ key, ...(await this.readNow(key, schema)) })));
    }
  }

  private async listKeys(keyPrefix: string): Promise<string[] | null> {
    try {
      return (await this.backend.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    } catch {
      return null;
    }
  }

  private async backUpCorruptValue(key: string): Promise<boolean> {
    if (key.startsWith(CACHE_KEY_PREFIX)) {
      return true;
    }
    const text = await this.backend.getItem(key).catch(() => null);
    return (
      text !== null && (await this.writeWithEviction(CORRUPT_KEY_PREFIX + key, text)) === 'saved'
    );
  }

  private async writeWithEviction(key: string, text: string): Promise<WriteOutcome> {
    if (getByteLength(text) > MAXIMUM_VALUE_BYTES) {
      return 'failed';
    }
    const outcome = await this.writeNow(key, text);
    // One cache entry is not worth the others: evicting could cost the latest exchange rates.
    if (outcome !== 'storage-full' || key.startsWith(CACHE_KEY_PREFIX)) {
      return outcome;
    }
    const cacheKeys = (await this.listKeys(CACHE_KEY_PREFIX)) ?? [];
    await Promise.all(cacheKeys.map((cacheKey) => this.removeNow(cacheKey)));
    return this.writeNow(key, text);
  }

  private async writeNow(key: string, text: string): Promise<WriteOutcome> {
    try {
      await this.backend.setItem(key, text);
      return 'saved';
    } catch (error) {
      return STORAGE_FULL_PATTERN.test(String(error)) ? 'storage-full' : 'failed';
    }
  }

  private async removeNow(key: string): Promise<boolean> {
    try {
      await this.backend.removeItem(key);
      return true;
    } catch {
      return false;
    }
  }
}
