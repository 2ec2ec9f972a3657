import fs from "node:fs";

/** Returns the better-sqlite3 connection of an in-process server. */
export const getConnection = (server) => server.instance.database.orm.$client;

export const selectRows = (server, tableName) =>
  getConnection(server).prepare(`select * from ${tableName}`).all();

/** Returns the bytes of the database file and of its write-ahead log. */
export const readDatabaseFiles = ({ config: { databasePath } }) =>
  Buffer.concat([databasePath, `${databasePath}-wal`].map((path) => fs.readFileSync(path)));

/** Returns `value` as a big-endian double, which is how the database stores a coordinate. */
export const encodeDouble = (value) => Buffer.from(new Float64Array([value]).buffer).reverse();
