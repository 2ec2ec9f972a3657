const pathAliases = require("./pathAliases");

module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    ["module-resolver", { cwd: __dirname, alias: pathAliases }],
    // zod uses `export * as name`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    // Must be the last plugin.
    "react-native-worklets/plugin",
  ],
};
