import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";
import {
  assertFileExists,
  assertIncludesAll,
  listFiles,
  readJson,
  runReactNativeCommand,
} from "./projectFiles.js";

const isNativeLibrary = (packageName) =>
  packageName !== "react-native" &&
  readdirSync(path.join("node_modules", packageName)).some((name) => name.endsWith(".podspec"));

/** Checks that autolinking finds each dependency with native code, and that codegen covers it. */
export const checkNativeLibraries = async (outputDirectory) => {
  const packageNames = Object.keys(readJson("package.json").dependencies).filter(isNativeLibrary);
  const { dependencies } = JSON.parse(await runReactNativeCommand(["config"]));
  for (const packageName of packageNames) {
    const { ios, android } = dependencies[packageName]?.platforms ?? {};
    assert(ios && android, `${packageName} is not autolinked on both platforms`);
    assertFileExists(ios.podspecPath, packageName);
    assertFileExists(android.sourceDir, packageName);
  }

  const specNames = packageNames
    .map((packageName) => readJson(`node_modules/${packageName}/package.json`).codegenConfig)
    .filter((codegenConfig) => codegenConfig && !codegenConfig.includesGeneratedCode)
    .map(({ name }) => name);
  for (const platform of ["ios", "android"]) {
    const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
    await runReactNativeCommand([
      "codegen",
      `--platform=${platform}`,
      `--outputPath=${codegenDirectory}`,
    ]);
    const generatedPaths = listFiles(codegenDirectory).join("\n");
    assertIncludesAll(generatedPaths, specNames, `The ${platform} codegen output`);
  }
  return `${packageNames.length} libraries, ${specNames.length} generated specs`;
};
