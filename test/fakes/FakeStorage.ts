import type { KeyValueStorage } from '@/services/deviceServices';

export class FakeStorage implements KeyValueStorage {
  items = new Map<string, string>();
  failsToRead = false;
  failsToWrite = false;

  async getItem(key: string) {
    if (this.failsToRead) throw new Error(`Cannot read key "${key}"`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.failsToWrite) throw new Error(`Cannot write key "${key}": storage is full`);
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}
