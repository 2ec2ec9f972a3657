import { readFile } from "node:fs/promises";
import path from "node:path";
import express from "express";
import { createServer as createViteServer, normalizePath } from "vite";
import { JOIN_PAGE_PATHS } from "../server/http/joinPageRouter.js";

export const PREVIEW_PATH = "/dev/";

// Vite would otherwise serve any file of the project, including the databases.
const SERVED_PATHS = ["App.js", "package.json", "common", "dev", "node_modules", "src", "web"];
const ENTRY_MODULES = ["panel/main.jsx", "phone/main.jsx", "../../web/main.jsx"];

/**
 * Serves the phone preview and the join page from their sources, with Vite's reload socket on
 * `httpServer`. Resolves to `{router, close}`.
 */
const createPreviewRouter = async ({ rootDirectory, httpServer }) => {
  const resolvePath = (relativePath) => path.join(rootDirectory, relativePath);
  const vite = await createViteServer({
    configFile: resolvePath("dev/preview/vite.config.js"),
    cacheDir: resolvePath("node_modules/.vite"),
    appType: "mpa",
    logLevel: "warn",
    clearScreen: false,
    server: {
      middlewareMode: true,
      ws: { server: httpServer },
      fs: { allow: SERVED_PATHS.map(resolvePath) },
      warmup: { clientFiles: ENTRY_MODULES },
    },
    // A dependency that Vite discovers after a page has loaded forces a reload. Its scan does not
    // see the JSX runtime that the transform of App.js imports.
    optimizeDeps: { entries: ENTRY_MODULES, include: ["react/jsx-runtime"] },
  });

  const router = express.Router();
  router.get(/^\/dev$/, (request, response) => response.redirect(PREVIEW_PATH));
  router.get(/^\/dev\//, vite.middlewares);
  router.get(JOIN_PAGE_PATHS, async (request, response) => {
    // web/ is outside Vite's root, where files have /@fs/ URLs.
    const webUrl = path.posix.join("/@fs", encodeURI(normalizePath(resolvePath("web"))));
    const html = await readFile(resolvePath("web/index.html"), "utf8");
    const rebasedHtml = html.replace(/(?<==")(?=\.\.?\/)/g, () => `${webUrl}/`);
    response.send(await vite.transformIndexHtml("/", rebasedHtml));
  });
  return { router, close: () => vite.close() };
};

export default createPreviewRouter;
