import path from "node:path";
import { expect, test } from "@playwright/test";
import { build, normalizePath } from "vite";
import { startServerProcess } from "../support/startServerProcess.js";
import { getWebDirectory, ROOT_DIRECTORY } from "./support/directories.js";

const PHONE_LIBRARY_PATTERN =
  /@react-navigation|bottom-sheet|lottie|react-native-(reanimated|worklets|gesture-handler|keyboard-controller|screens)/;
const PHONE_OR_DEV_SOURCE_PATTERN = /^(dev|test|server|src\/(navigation|platform|screens))\//;
const LAZY_LIBRARY_PATTERN =
  /^node_modules\/(leaflet|protomaps-leaflet|@shopify\/flash-list|react-native-web\/.*\/Animated)\//;

const findModulePaths = (chunks, pattern) =>
  chunks
    .flatMap(({ moduleIds }) => moduleIds)
    .map((id) => normalizePath(path.relative(ROOT_DIRECTORY, id)))
    .filter((modulePath) => pattern.test(modulePath));

test("the join page's bundle has no development or phone code, and loads the map later", async () => {
  const { output } = await build({
    configFile: path.join(ROOT_DIRECTORY, "vite.config.mjs"),
    logLevel: "error",
    build: { write: false },
  });
  const chunks = output.filter(({ type }) => type === "chunk");
  const entryChunk = chunks.find(({ isEntry }) => isEntry);
  const initialChunks = chunks.filter(
    (chunk) => chunk === entryChunk || entryChunk.imports.includes(chunk.fileName),
  );

  expect(findModulePaths(initialChunks, /^web\/main\.jsx$/)).toHaveLength(1);
  expect(findModulePaths(chunks, PHONE_OR_DEV_SOURCE_PATTERN)).toEqual([]);
  expect(findModulePaths(chunks, PHONE_LIBRARY_PATTERN)).toEqual([]);
  expect(findModulePaths(chunks, LAZY_LIBRARY_PATTERN)).not.toEqual([]);
  expect(findModulePaths(initialChunks, LAZY_LIBRARY_PATTERN)).toEqual([]);
});

test("the production server sends the build in Brotli, and has no development page", async ({
  request,
}) => {
  const server = await startServerProcess({
    entryPoint: "server/index.js",
    environment: { WEB_DIRECTORY: getWebDirectory() },
  });
  try {
    const html = await (await request.get(`${server.url}/j/AAAAAA`)).text();
    const scriptResponse = await request.get(server.url + /\/assets\/[\w-]+\.js/.exec(html)[0]);
    expect(scriptResponse.headers()["content-encoding"]).toBe("br");

    for (const urlPath of ["/dev/", "/dev/phone.html", "/dev/@vite/client"]) {
      expect((await request.get(server.url + urlPath)).status(), urlPath).toBe(404);
    }
    expect((await request.put(`${server.url}/dev/demo/crew/AAAAAA`)).status()).toBe(404);
  } finally {
    await server.close();
  }
});
