import { ConfigError } from "./config.js";
import { createLogger } from "./createLogger.js";

/** Runs `startServer({config, logger})` as this process's server, until SIGINT or SIGTERM. */
export const runServer = async ({ getConfig, startServer }) => {
  try {
    const config = getConfig();
    const logger = createLogger(config.logLevel);
    const server = await startServer({ config, logger });
    const stopServer = async (signal) => {
      await server.close();
      logger.info({ signal }, "Server stopped");
    };
    process.on("SIGINT", stopServer).on("SIGTERM", stopServer);
    logger.info({ url: server.url }, "Server listening");
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(`Roamcall cannot start: ${error.message}`);
    process.exitCode = 1;
  }
};
