import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { build } from "vite";
import { getPreviewDirectory, getWebDirectory, ROOT_DIRECTORY } from "./directories.js";

const buildPage = (configPath, outDir) =>
  build({
    configFile: path.join(ROOT_DIRECTORY, configPath),
    logLevel: "error",
    build: { outDir },
  });

/** Builds the join page and the phone preview for one run. Returns the teardown function. */
const buildPages = async () => {
  const buildDirectory = await mkdtemp(path.join(os.tmpdir(), "roamcall-e2e-"));
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;
  await Promise.all([
    buildPage("vite.config.mjs", getWebDirectory()),
    buildPage("dev/preview/vite.config.js", getPreviewDirectory()),
  ]);
  return () => rm(buildDirectory, { recursive: true });
};

export default buildPages;
