import { startServerProcess } from "../../../support/startServerProcess.js";
import { startTestServer } from "../../../support/startTestServer.js";

const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

const closeAfterTest = (server) => {
  servers.push(server);
  return server;
};

/** `startTestServer` for the duration of the current test. */
export const startServer = async (options) => closeAfterTest(await startTestServer(options));

/** `startServerProcess` for the duration of the current test. */
export const startProcess = async (options) => closeAfterTest(await startServerProcess(options));
