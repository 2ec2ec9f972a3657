/**
 * Resolves to the parsed values of the storage keys for which `isIncluded(key)` holds, by key. A
 * corrupt value is reported and skipped, so that it cannot block the others.
 */
const readStorageEntries = async ({ storage, crashReporter }, isIncluded = () => true) => {
  const keys = (await storage.getAllKeys()).filter(isIncluded);
  if (keys.length === 0) return {};
  const entries = {};
  for (const [key, json] of Object.entries(await storage.getMany(keys))) {
    try {
      // `json` is null if another tab removed the key between the two reads.
      if (json !== null) entries[key] = JSON.parse(json);
    } catch {
      // The SyntaxError quotes the stored text.
      crashReporter.captureException(new Error(`Storage entry ${key} is not valid JSON`));
    }
  }
  return entries;
};

export default readStorageEntries;
