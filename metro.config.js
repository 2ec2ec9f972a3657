const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { withSentryConfig } = require("@sentry/react-native/metro");

/** Generated directories, which hold no source of the phone app. */
const IGNORED_DIRECTORIES = ["coverage", "data", "dist", "screenshots", "test-results"];

const createDirectoryPattern = (directoryName) => {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, "\\$&")}`);
};

const defaultConfig = getDefaultConfig(__dirname);
const blockList = [
  defaultConfig.resolver.blockList,
  IGNORED_DIRECTORIES.map(createDirectoryPattern),
];

// Sentry adds the debug id that matches a crash report to its source map.
module.exports = withSentryConfig(
  mergeConfig(defaultConfig, { resolver: { blockList: blockList.flat() } }),
);
