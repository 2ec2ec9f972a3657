import express from "express";
import * as z from "zod/mini";
import { createObjectSchema } from "../common/valueSchemas.js";
import { loadConfig } from "../server/config.js";
import { createServer } from "../server/createServer.js";
import { parseRequest } from "../server/http/parseRequest.js";
import { createDevClock } from "./createDevClock.js";
import { createDevReceiptVerifier } from "./createDevReceiptVerifier.js";

const advanceClockSchema = createObjectSchema({
  advanceMs: z.int("must be an integer").check(z.gte(0, "must not be negative")),
});

/** Like `loadConfig`, but the default database is not the production one. */
export const loadDevConfig = (environment, { rootDirectory }) =>
  loadConfig(environment, { rootDirectory, defaultDatabasePath: "data/development.sqlite" });

/** Starts the real server with an adjustable clock, POST /dev/clock and the dev receipt verifier. */
export const createDevServer = async ({
  config,
  logger,
  routers = [],
  clock = createDevClock(),
}) => {
  const clockRouter = express.Router();
  const server = await createServer({
    config,
    logger,
    clock,
    verifyReceipt: createDevReceiptVerifier(clock),
    routers: [clockRouter, ...routers],
  });

  const advanceClock = (durationMs) => {
    clock.advance(durationMs);
    return server.runJobs();
  };
  clockRouter.post("/dev/clock", express.json(), async (request, response) => {
    await advanceClock(parseRequest(advanceClockSchema, request.body).advanceMs);
    response.status(204).end();
  });

  return { ...server, clock, advanceClock };
};
