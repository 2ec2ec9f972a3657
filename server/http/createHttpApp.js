import express from "express";
import helmet from "helmet";
import { ErrorCode, SERVER_TIME_HEADER } from "../../common/protocol.js";
import { createAccountRouter } from "../accounts/accountRouter.js";
import { parseBearerToken } from "../accounts/credentials.js";
import { createMessageRouter } from "../chat/messageRouter.js";
import { createGeodataRouter } from "../geodata/geodataRouter.js";
import { createTripRouter } from "../trips/tripRouter.js";
import { createAddressLimiter } from "./addressLimiter.js";
import { createAppLinkRouter } from "./appLinkRouter.js";
import { createErrorHandler } from "./errorHandler.js";
import { HttpError } from "./HttpError.js";
import { createJoinPageRouter } from "./joinPageRouter.js";

/** Logs the route's pattern, since a URL can hold a join code, search text or tile coordinates. */
const createRequestLogger = (logger) => (request, response, next) => {
  const startedAt = performance.now();
  response.on("finish", () => {
    const { method, route } = request;
    const durationMs = Math.round(performance.now() - startedAt);
    logger.debug(
      { method, route: route?.path, status: response.statusCode, durationMs },
      "Request",
    );
  });
  next();
};

export const createHttpApp = ({ config, clock, logger, services, routers }) => {
  /** Sets `request.userId`. */
  const authenticate = (request, response, next) => {
    const token = parseBearerToken(request.headers.authorization);
    request.userId = services.users.authenticateToken(token);
    next();
  };

  const setApiHeaders = (request, response, next) => {
    response.set({ [SERVER_TIME_HEADER]: clock.now(), "Cache-Control": "no-store" });
    next();
  };

  const addressLimiter = createAddressLimiter(config.limits);
  const routerOptions = { clock, services, authenticate, addressLimiter };
  const geodata = createGeodataRouter({ config, authenticate });

  const app = express();
  app.set("trust proxy", config.trustProxy);
  app.use(
    ...routers,
    createRequestLogger(logger),
    // A Maps key that is restricted by referrer needs the origin. The path holds the join code.
    helmet({ referrerPolicy: { policy: "strict-origin" } }),
    createAppLinkRouter({ config }),
    createJoinPageRouter({ config }),
    setApiHeaders,
    express.json({ limit: config.limits.maxPayloadBytes }),
    createTripRouter(routerOptions),
    createMessageRouter(routerOptions),
    createAccountRouter(routerOptions),
    geodata.router,
  );
  app.get("/healthz", (request, response) => response.json({ status: "ok" }));
  app.use(({ method }) => {
    throw new HttpError(ErrorCode.ROUTE_NOT_FOUND, `No ${method} route matches the path`);
  });
  app.use(createErrorHandler({ config, logger }));

  return { app, close: geodata.close };
};
