import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { XMLParser, XMLValidator } from "fast-xml-parser";

// Relative paths start at the working directory, which must be the repository's root.

export const readText = (filePath) => readFileSync(filePath, "utf8");

export const readJson = (filePath) => JSON.parse(readText(filePath));

/** Each element becomes an array under its tag name, and each attribute a string property. */
export const readXml = (filePath) => {
  const text = readText(filePath);
  const { err: error } = XMLValidator.validate(text);
  assert(!error, `${filePath}:${error?.line} is not well-formed XML: ${error?.msg}`);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute,
  }).parse(text);
};

export const listFiles = (directory) =>
  readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));

export const assertFileExists = (filePath, referrerPath) =>
  assert(existsSync(filePath), `${referrerPath} names ${filePath}, which does not exist`);

export const assertIncludesAll = (actualValues, expectedValues, description) => {
  const missingValues = expectedValues.filter((value) => !actualValues.includes(value));
  assert(missingValues.length === 0, `${description} lacks ${missingValues.join(", ")}`);
};

/** Resolves to the command's stdout. If it fails, the error's message holds its stderr. */
export const runCommand = async (executablePath, commandArguments) =>
  (await promisify(execFile)(executablePath, commandArguments, { maxBuffer: Infinity })).stdout;

export const runReactNativeCommand = (commandArguments) =>
  runCommand(process.execPath, ["node_modules/react-native/cli.js", ...commandArguments]);
