/**
 * Writes JSON values to `storage` in the background. Writes to one key run in order, and values
 * that arrive during a write are coalesced into the next one.
 */
export default class StorageWriter {
  #storage;
  #onError;
  #queuedValuesByKey = new Map();
  #writePromisesByKey = new Map();

  constructor(storage, onError) {
    this.#storage = storage;
    this.#onError = onError;
  }

  /** A `value` of null or undefined removes `key`. */
  write(key, value) {
    this.#queuedValuesByKey.set(key, value ?? null);
    if (!this.#writePromisesByKey.has(key)) this.#writePromisesByKey.set(key, this.#drainKey(key));
  }

  /** Resolves once every write requested so far has finished. */
  async flush() {
    await Promise.all(this.#writePromisesByKey.values());
  }

  async #drainKey(key) {
    // Coalesces the writes of one dispatch, and lets `write` register this promise first.
    await Promise.resolve();
    while (this.#queuedValuesByKey.has(key)) {
      const value = this.#queuedValuesByKey.get(key);
      this.#queuedValuesByKey.delete(key);
      try {
        if (value === null) await this.#storage.removeItem(key);
        else await this.#storage.setItem(key, JSON.stringify(value));
      } catch (error) {
        this.#onError(error);
      }
    }
    this.#writePromisesByKey.delete(key);
  }
}
