import type { KeyValueStorage } from '../../src/lib/services/AppServices';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    if (this.isFull) throw new Error(`Cannot write key ${key}: the storage is full`);
    this.values.set(key, value);
  }

  remove(key: string): boolean {
    return this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  /** Every key and value, for asserting that a secret occurs nowhere. */
  getAllText(): string {
    return [...this.values].flat().join('\n');
  }
}
