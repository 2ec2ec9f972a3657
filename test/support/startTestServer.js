import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createDevClock } from "../../dev/createDevClock.js";
import { createDevServer } from "../../dev/createDevServer.js";
import { loadConfig } from "../../server/config.js";
import { createLogger } from "../../server/createLogger.js";

/**
 * Starts the dev server in this process, on a free port and a temporary database. The working
 * directory must be the project's root.
 *
 * `environment` adds settings, `limits` overrides entries of `config.limits`, and `routers` are
 * mounted first. Log records of every level collect in `logRecords`.
 */
export const startTestServer = async ({ environment, limits, routers } = {}) => {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "roamcall-"));
  const config = loadConfig(
    { PORT: "0", DATABASE_PATH: path.join(directory, "test.sqlite"), ...environment },
    { rootDirectory: process.cwd() },
  );
  config.limits = { ...config.limits, ...limits };
  const clock = createDevClock();
  const logRecords = [];
  const logger = createLogger("debug", { write: (line) => logRecords.push(JSON.parse(line)) });

  const server = {
    config,
    clock,
    logRecords,
    /** After `stop`, starts again with the same port, database and clock. */
    async start() {
      server.instance = await createDevServer({ config, logger, routers, clock });
      server.url = server.instance.url;
      config.port = server.instance.httpServer.address().port;
    },
    stop: () => server.instance.close(),
    async restart() {
      await server.stop();
      await server.start();
    },
    /** Advances the clock and runs the periodic jobs. */
    advanceClock: (durationMs) => server.instance.advanceClock(durationMs),
    /** Stops the server and deletes its database. */
    async close() {
      await server.stop();
      await fs.rm(directory, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
};
