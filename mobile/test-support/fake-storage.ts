import { encodeEnvelope } from '../src/services/storage-envelope';
import type { KeyValueStorage } from '../src/services/types';

const MAXIMUM_READABLE_BYTES = 2 * 1024 * 1024;
const CAPACITY_BYTES = 6 * 1024 * 1024;

export interface StorageOperation {
  type: 'read' | 'write' | 'remove' | 'list';
  key: string;
}

/** An in-memory AsyncStorage with Android's limits: 2 MB per read and 6 MB in total. */
export class FakeStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  readonly operations: StorageOperation[] = [];
  capacityBytes = CAPACITY_BYTES;
  /** Runs before each operation. It fails the operation by throwing and stalls it by waiting. */
  intercept: ((operation: StorageOperation) => void | Promise<void>) | null = null;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
  }

  /** Stores `values` by key, each in its envelope, without recording an operation. */
  seedValues(values: Record<string, unknown>): void {
    Object.entries(values).forEach(([key, value]) => this.entries.set(key, encodeEnvelope(value)));
  }

  failOperations(type: StorageOperation['type']): void {
    this.intercept = (operation) => {
      if (operation.type === type) {
        throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
      }
    };
  }

  delayOperations(type: StorageOperation['type'], delayMs: number): void {
    this.intercept = async (operation) => {
      if (operation.type === type) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    };
  }

  /** Lowers the capacity to the bytes in use. */
  exhaustCapacity(): void {
    this.capacityBytes = this.getUsedBytes();
  }

  getUsedBytes(): number {
    let usedBytes = 0;
    for (const [key, value] of this.entries) {
      usedBytes += getEntryBytes(key, value);
    }
    return usedBytes;
  }

  async getItem(key: string): Promise<string | null> {
    await this.startOperation({ type: 'read', key });
    const value = this.entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAXIMUM_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.startOperation({ type: 'write', key });
    const addedBytes = getEntryBytes(key, value) - getEntryBytes(key, this.entries.get(key));
    if (this.getUsedBytes() + addedBytes > this.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.startOperation({ type: 'remove', key });
    this.entries.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    await this.startOperation({ type: 'list', key: '' });
    return [...this.entries.keys()];
  }

  multiGet(keys: readonly string[]): Promise<(readonly [string, string | null])[]> {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  private async startOperation(operation: StorageOperation): Promise<void> {
    this.operations.push(operation);
    await this.intercept?.(operation);
  }
}

function getEntryBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}
