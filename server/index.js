import path from "node:path";
import { loadConfig } from "./config.js";
import { createServer } from "./createServer.js";
import { runServer } from "./runServer.js";

await runServer({
  getConfig: () => loadConfig(process.env, { rootDirectory: path.dirname(import.meta.dirname) }),
  startServer: createServer,
});
