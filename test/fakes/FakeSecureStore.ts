import type { SecureStore } from '../../src/lib/services/AppServices';

/** Enforces expo-secure-store's key pattern and its documented value size. */
export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key must match [\\w.-]+; received ${key}`);
    if (Buffer.byteLength(value) > 2048) throw new Error(`value of ${key} must be at most 2048 bytes`);
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
