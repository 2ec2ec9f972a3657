import path from "node:path";
import { transformAsync } from "@babel/core";
import { transformWithOxc } from "vite";
import pathAliases from "./pathAliases.js";

// React Native libraries publish their browser code as .web.js files, and JSX in .js files.
const extensions = [".web.js", ".mjs", ".js", ".jsx", ".json"];
const moduleTypes = { ".js": "jsx" };

const PROJECT_MODULE_PATTERN = /^(?!\0|.*\/node_modules\/).*\.jsx?$/;

/** Reanimated needs its Babel transform in the browser too, to capture each worklet's closure. */
const workletsPlugin = {
  name: "worklets",
  enforce: "pre",
  transform: {
    filter: {
      id: [PROJECT_MODULE_PATTERN, /\/(@gorhom\/bottom-sheet|react-native-keyboard-controller)\//],
      code: /react-native-(reanimated|worklets|gesture-handler)|["']worklet["']/,
    },
    async handler(source, id) {
      const { code, map } = await transformAsync(source, {
        filename: id,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ["jsx"] },
        plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
      });
      return { code, map };
    },
  },
};

/** Vite parses JSX only in .jsx files, and React Native's root component is App.js. */
const rootComponentPlugin = {
  name: "root-component-jsx",
  enforce: "pre",
  transform: {
    filter: { id: /\/App\.js$/ },
    handler: (source, id) => transformWithOxc(source, id, { lang: "jsx" }),
  },
};

/** Returns the options that run React Native code in a browser, through react-native-web. */
const createBaseConfig = (mode) => ({
  // The root .env file belongs to the phone builds.
  envDir: false,
  define: { __DEV__: String(mode !== "production"), global: "globalThis" },
  plugins: [workletsPlugin, rootComponentPlugin],
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: "react-native-web" },
      ...Object.entries(pathAliases).map(([alias, directory]) => ({
        find: alias,
        replacement: path.resolve(import.meta.dirname, directory),
      })),
    ],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  build: {
    // The Content-Security-Policy refuses scripts and fonts in data: URLs.
    assetsInlineLimit: 0,
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      // The "use client" directives of react-native-web matter only to server components.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
});

export default createBaseConfig;
