import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { ConfigError } from "./config.js";
import { createDomainServices } from "./createDomainServices.js";
import { openDatabase } from "./db/openDatabase.js";
import { createHttpApp } from "./http/createHttpApp.js";
import { startPeriodicJob } from "./jobs.js";
import { attachSocketGateway } from "./realtime/socketGateway.js";

const EXPIRY_INTERVAL_MS = 60_000;
const STATUS_INTERVAL_MS = 10_000;
const SHUTDOWN_TIMEOUT_MS = 3000;
/** Longer than the idle timeout of common proxies, which otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** After a restart, every client reconnects within a few seconds. */
const LISTEN_BACKLOG = 4096;

const listen = async (httpServer, { host, port }) => {
  try {
    await once(httpServer.listen({ host, port, backlog: LISTEN_BACKLOG }), "listening");
  } catch (cause) {
    const message =
      cause.code === "EADDRINUSE"
        ? `PORT ${port} is already in use on ${host}. Set PORT to a free port.`
        : `cannot listen on HOST ${host} and PORT ${port} (${cause.code})`;
    throw new ConfigError(message, { cause });
  }
  return `http://${net.isIPv6(host) ? `[${host}]` : host}:${httpServer.address().port}`;
};

/**
 * Starts the server and resolves once it accepts requests.
 *
 * - `clock.now()` returns milliseconds since the Unix epoch.
 * - `verifyReceipt(receipt)` resolves to `{kind, storeTransactionId, activeUntil}`, or to null for
 *   an invalid receipt. The default refuses every receipt.
 * - `routers` are Express middleware that is mounted before everything else.
 */
export const createServer = async ({
  config,
  logger,
  clock = Date,
  verifyReceipt = async () => null,
  routers = [],
}) => {
  const database = openDatabase({ config, logger });
  const services = createDomainServices({ config, clock, logger, database, verifyReceipt });
  const { rooms, chat, locations, trips } = services;
  const httpApp = createHttpApp({ config, clock, logger, services, routers });
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, httpApp.app);
  const gateway = attachSocketGateway({ httpServer, config, clock, logger, services });

  const startJob = (name, intervalMs, runJob) =>
    startPeriodicJob({ name, intervalMs, runJob, logger });
  const jobs = [
    startJob("expiry", EXPIRY_INTERVAL_MS, trips.expireTrips),
    startJob("status", STATUS_INTERVAL_MS, locations.refreshAllStatuses),
    startJob("location write", config.limits.fixWriteIntervalMs, locations.savePendingLocations),
    startJob("room eviction", STATUS_INTERVAL_MS, rooms.evictUnusedRooms),
  ];

  const shutDown = async () => {
    const httpServerClosed = new Promise((resolve) => httpServer.close(resolve));
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    chat.commitPendingMessages();
    gateway.close();
    await Promise.all([httpServerClosed, ...jobs.map((job) => job.stop())]);
    clearTimeout(timeout);
    await locations.savePendingLocations();
    httpApp.close();
    database.close();
  };
  let shutdownPromise;
  const close = () => (shutdownPromise ??= shutDown());

  /** Runs each periodic job once, ahead of its schedule. */
  const runJobs = async () => {
    for (const job of jobs) await job.run();
  };

  try {
    return { url: await listen(httpServer, config), httpServer, database, rooms, runJobs, close };
  } catch (error) {
    await close();
    throw error;
  }
};
