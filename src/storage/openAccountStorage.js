const STORAGE_VERSION = 1;

/**
 * Returns JSON storage scoped to `userId` and the storage version.
 *
 * @param keyValueStore The `keyValueStore` service, which has AsyncStorage's interface.
 */
export async function openAccountStorage(keyValueStore, userId) {
  const scope = `v${STORAGE_VERSION}/${userId}/`;
  const storedKeys = await keyValueStore.getAllKeys();
  const keys = new Set(
    storedKeys.filter((key) => key.startsWith(scope)).map((key) => key.slice(scope.length)),
  );
  let isErased = false;

  async function writeText(key, text) {
    // A write that was in progress at sign-out must not restore the account's data.
    if (isErased) return;
    keys.add(key);
    await keyValueStore.setItem(scope + key, text);
  }

  async function removeValue(key) {
    await keyValueStore.removeItem(scope + key);
    keys.delete(key);
  }

  /** Returns the value or null. Invalid JSON is moved under `corrupt/`, after `onCorruption`. */
  async function readValue(key, onCorruption) {
    const text = keys.has(key) ? await keyValueStore.getItem(scope + key) : null;
    try {
      return JSON.parse(text);
    } catch {
      await writeText(`corrupt/${Date.now()}/${key}`, text);
      await onCorruption?.();
      await removeValue(key);
      return null;
    }
  }

  async function eraseAllValues() {
    isErased = true;
    await Promise.all([...keys].map(removeValue));
  }

  return {
    listKeys: (prefix) => [...keys].filter((key) => key.startsWith(prefix)),
    readValue,
    writeValue: (key, value) => writeText(key, JSON.stringify(value)),
    removeValue,
    eraseAllValues,
  };
}
