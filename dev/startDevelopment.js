import path from "node:path";
import { runServer } from "../server/runServer.js";
import { createDevServer, loadDevConfig } from "./createDevServer.js";
import createPreviewRouter, { PREVIEW_PATH } from "./createPreviewRouter.js";
import loadSpeechClips from "./demo/clips/loadSpeechClips.js";
import createDemoService from "./demo/createDemoService.js";

const rootDirectory = path.dirname(import.meta.dirname);

const startServer = async ({ config, logger }) => {
  const demo = createDemoService({
    clips: await loadSpeechClips(),
    geodataPath: config.geodataPath,
  });
  // Vite needs the HTTP server, so requests can arrive before Vite has started. They wait for it.
  const servePreview = async (request, response, next) =>
    (await previewPromise).router(request, response, next);
  const server = await createDevServer({ config, logger, routers: [demo.router, servePreview] });
  const previewPromise = createPreviewRouter({ rootDirectory, httpServer: server.httpServer });
  const preview = await previewPromise;
  await demo.start(server.url);
  console.log(`\nRoamcall is running at ${server.url}${PREVIEW_PATH}\nPress Ctrl-C to stop it.`);

  return {
    url: server.url,
    async close() {
      demo.close();
      await Promise.all([preview.close(), server.close()]);
    },
  };
};

await runServer({
  getConfig: () => loadDevConfig({ LOG_LEVEL: "warn", ...process.env }, { rootDirectory }),
  startServer,
});
