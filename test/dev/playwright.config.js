import baseConfig from "../../playwright.config.mjs";

export default { ...baseConfig, testDir: import.meta.dirname };
