import assert from "node:assert/strict";
import path from "node:path";
import { assertIncludesAll, readJson, runCommand, runReactNativeCommand } from "./projectFiles.js";

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  { linux: "linux64-bin", darwin: "osx-bin", win32: "win64-bin" }[process.platform]
}/hermesc`;
const FORBIDDEN_DIRECTORIES = ["bench", "dev", "server", "test", "web"];

/** Builds the release bundle of `platform` and compiles it to Hermes bytecode. */
export const checkReleaseBundle = async (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  await runReactNativeCommand([
    "bundle",
    "--entry-file=index.js",
    `--platform=${platform}`,
    "--dev=false",
    "--minify=false",
    // Both platforms are bundled at the same time, each on one core.
    "--max-workers=1",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const sourcePaths = readJson(sourceMapPath).sources.map((source) => path.relative(".", source));
  assertIncludesAll(sourcePaths, ["index.js", "App.js"], `The ${platform} source map`);
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
  );
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(", ")}`,
  );

  // Optimization takes most of the compilation time, and rejects no additional input.
  await runCommand(HERMESC_PATH, ["-emit-binary", "-O0", "-w", "-out", bytecodePath, bundlePath]);
  return `${sourcePaths.length} modules`;
};
