import express from "express";
import { ProtocolClient } from "../../support/ProtocolClient.js";
import { startTestServer } from "../../support/startTestServer.js";
import { getPreviewDirectory, getWebDirectory } from "./directories.js";

/** Like `startTestServer`, with this run's builds of both pages. `router` is mounted first. */
const startPageServer = async ({ environment, limits }) => {
  const router = express.Router().use("/dev", express.static(getPreviewDirectory()));
  const server = await startTestServer({
    environment: { WEB_DIRECTORY: getWebDirectory(), ...environment },
    limits,
    routers: [router],
  });
  const stopGracefully = server.stop;

  return Object.assign(server, {
    router,
    stop() {
      const stopPromise = stopGracefully();
      // Chromium opens spare connections, which would delay the shutdown until its timeout.
      server.instance.httpServer.closeAllConnections();
      return stopPromise;
    },
    /** Creates a trip whose `owner` is a ProtocolClient, which costs no browser context. */
    async createTrip(body) {
      const owner = new ProtocolClient(server.url);
      return { owner, trip: await owner.createTrip(body) };
    },
  });
};

export default startPageServer;
