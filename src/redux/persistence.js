import { selectRestoreStatus } from "./slices/sessionSlice";

/** Calls `onChange(value, previousValue)` for each change made after the stored state was restored. */
const observeAfterRestore = ({ getState, subscribe, onDispose }, selectValue, onChange) => {
  let previousState = getState();
  const unsubscribe = subscribe(() => {
    const wasRestored = selectRestoreStatus(previousState) === "fulfilled";
    const previousValue = selectValue(previousState);
    previousState = getState();
    const value = selectValue(previousState);
    if (wasRestored && value !== previousValue) onChange(value, previousValue);
  });
  onDispose(unsubscribe);
};

/** Keeps the storage entry `key` equal to `selectValue(state)`. */
export const persistValue = (context, key, selectValue) =>
  observeAfterRestore(context, selectValue, (value) =>
    context.services.storageWriter.write(key, value),
  );

/**
 * Stores each property of `selectRecordsById(state)` under its own key, `prefix + id`, so that tabs
 * that change different records do not overwrite each other.
 */
export const persistRecords = (
  context,
  prefix,
  selectRecordsById,
  toStoredValue = (record) => record,
) =>
  observeAfterRestore(context, selectRecordsById, (recordsById, previousRecordsById) => {
    for (const id of Object.keys({ ...previousRecordsById, ...recordsById })) {
      const record = recordsById[id];
      if (record === previousRecordsById[id]) continue;
      const value = record === undefined ? null : toStoredValue(record);
      context.services.storageWriter.write(prefix + id, value);
    }
  });

/** Returns the records that `persistRecords` stored under `prefix`, by id. */
export const readStoredRecords = (entries, prefix) =>
  Object.fromEntries(
    Object.entries(entries)
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, record]) => [key.slice(prefix.length), record]),
  );
