import { utf8ToBytes } from '@noble/ciphers/utils.js';
import type { KeyValueStorage } from '@/platform/interfaces';
import type { FakeDisk } from './fake-disk';

const SECURE_KEY_PATTERN = /^[\w.-]+$/;
const MAX_SECURE_VALUE_BYTES = 2048;

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  constructor(private readonly disk: FakeDisk) {}

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.disk.allocateBytes(0);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

/** Adds the key and size limits of expo-secure-store. */
export class FakeSecureStorage extends FakeKeyValueStorage {
  override setItem(key: string, value: string): Promise<void> {
    if (!SECURE_KEY_PATTERN.test(key)) {
      return Promise.reject(new Error(`key "${key}" does not match ${SECURE_KEY_PATTERN}`));
    }
    const byteCount = utf8ToBytes(value).length;
    if (byteCount > MAX_SECURE_VALUE_BYTES) {
      return Promise.reject(
        new Error(`value of ${byteCount} bytes exceeds MAX_SECURE_VALUE_BYTES ${MAX_SECURE_VALUE_BYTES}`),
      );
    }
    return super.setItem(key, value);
  }
}
