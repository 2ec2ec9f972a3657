const { compilerOptions } = require("./jsconfig.json");

/** Maps each alias in jsconfig.json to its directory, such as "@api" to "./src/api". */
module.exports = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([aliasPattern, [directoryPattern]]) => [
    aliasPattern.replace("/*", ""),
    directoryPattern.replace("/*", ""),
  ]),
);
