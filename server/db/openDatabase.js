import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { drizzle } from "drizzle-orm/better-sqlite3";
import { migrate } from "drizzle-orm/better-sqlite3/migrator";
import { ConfigError } from "../config.js";
import { Throttle } from "../Throttle.js";

/** Waiting for another process's lock blocks the event loop, so the wait is short. */
const BUSY_TIMEOUT_MS = 20;

const connect = ({ databasePath, migrationsDirectory }) => {
  try {
    fs.mkdirSync(path.dirname(databasePath), { recursive: true });
    const client = new Database(databasePath);
    client.pragma("journal_mode = WAL");
    client.pragma("synchronous = FULL");
    client.pragma("secure_delete = ON");
    const orm = drizzle({ client, casing: "snake_case" });
    // A migration that rebuilds a table drops the old one, which must not cascade. The migrator's
    // transaction would ignore the pragma inside a migration file.
    client.pragma("foreign_keys = OFF");
    migrate(orm, { migrationsFolder: migrationsDirectory });
    client.pragma("foreign_keys = ON");
    client.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
    return orm;
  } catch (cause) {
    throw new ConfigError(`DATABASE_PATH ${databasePath} cannot be opened: ${cause.message}`, {
      cause,
    });
  }
};

/** Opens the SQLite file, creating it if necessary, and applies the pending migrations. */
export const openDatabase = ({ config, logger }) => {
  const orm = connect(config);
  const client = orm.$client;

  /** Runs `write` in a transaction that is on disk when it returns. */
  const runTransaction = client.transaction((write) => write()).immediate;

  /** Commits without an fsync: the write survives a process crash, but maybe not a power failure. */
  const runUnsyncedTransaction = (write) => {
    client.pragma("synchronous = NORMAL");
    try {
      return runTransaction(write);
    } finally {
      client.pragma("synchronous = FULL");
    }
  };

  const purgeThrottle = new Throttle(config.limits.purgeIntervalMs, () => {
    try {
      const [{ busy }] = client.pragma("wal_checkpoint(TRUNCATE)");
      if (busy) purgeThrottle.request();
    } catch (error) {
      logger.error({ error }, "Checkpoint failed");
      purgeThrottle.request();
    }
  });
  // The previous process may have been killed between a deletion and its checkpoint.
  purgeThrottle.request();

  return {
    orm,
    runTransaction,
    runUnsyncedTransaction,
    /** `secure_delete` zeroes deleted rows, but their old pages remain until a checkpoint. */
    purgeDeletedRows: () => purgeThrottle.request(),
    close() {
      purgeThrottle.cancel();
      client.close();
    },
  };
};
