import type { KeyValueStorage } from '@/lib/services/key-value-storage';

const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/** In-memory storage with Android's size limits and switches for each kind of fault. */
export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Reading one of these keys rejects. */
  readonly unreadableKeys = new Set<string>();
  /** The key of each completed write and removal, in order. */
  readonly mutatedKeys: string[] = [];
  capacityBytes = 32 * 1024 * 1024;
  /** Simulates a kill: after this many mutations, no further one takes effect or settles. */
  mutationLimit = Infinity;
  isUnavailable = false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  /** The same content without the faults, as the next launch finds it. */
  clone(): FakeStorage {
    return new FakeStorage(this.values);
  }

  getSizeBytes(): number {
    return [...this.values.values()].reduce((total, value) => total + Buffer.byteLength(value), 0);
  }

  async getAllKeys(): Promise<string[]> {
    if (this.isUnavailable) throw new Error('Database is unavailable');
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Read of ${key} failed`);
    const value = this.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > MAX_READABLE_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  setItem(key: string, value: string): Promise<void> {
    const growthBytes = Buffer.byteLength(value) - Buffer.byteLength(this.values.get(key) ?? '');
    if (this.getSizeBytes() + growthBytes > this.capacityBytes) {
      return Promise.reject(new Error('database or disk is full'));
    }
    return this.applyMutation(key, () => this.values.set(key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.applyMutation(key, () => this.values.delete(key));
  }

  private applyMutation(key: string, mutate: () => void): Promise<void> {
    if (this.mutatedKeys.length >= this.mutationLimit) return new Promise(() => undefined);
    mutate();
    this.mutatedKeys.push(key);
    return Promise.resolve();
  }
}
