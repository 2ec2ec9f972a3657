import path from "node:path";
import { runServer } from "../server/runServer.js";
import { createDevServer, loadDevConfig } from "./createDevServer.js";

await runServer({
  getConfig: () => loadDevConfig(process.env, { rootDirectory: path.dirname(import.meta.dirname) }),
  startServer: createDevServer,
});
