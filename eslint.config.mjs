import path from "node:path";
import js from "@eslint/js";
import { createNodeResolver, importX } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import phoneRuntimeConfig from "./eslint.phone.config.mjs";
import pathAliases from "./pathAliases.js";

const TEST_FILES = ["**/*.test.{js,jsx}", "test/**", "jest.setup.js"];
const PHONE_DEV_FILES = ["dev/index.js", "dev/fakes/**"];

/** A layer imports only itself and the layers listed after it. */
const APP_LAYERS = [
  ["index.js", "App.js"],
  ["src/platform"],
  ["src/navigation"],
  ["src/screens"],
  ["src/components"],
  ["src/hooks"],
  ["src/redux"],
  ["src/api", "src/realtime"],
  ["src/utils", "src/assets"],
  ["common"],
];
const PHONE_PATHS = ["index.js", "App.js", "src"];

const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: [...PHONE_PATHS, "common"], from: ["server", "web"] },
  { target: "server", from: [...PHONE_PATHS, "web"] },
  { target: "web", from: ["App.js", "server", "src/screens", "src/navigation", "src/platform"] },
  {
    target: [...PHONE_PATHS, "common", "server", "web", "scripts"],
    from: ["dev", "test", "bench"],
  },
  { target: "dev", from: ["test", "bench"] },
];

const PHONE_ONLY_LIBRARIES = [
  "@notifee/react-native",
  "@react-native-clipboard/clipboard",
  "@react-native-community/*",
  "@sayem314/react-native-keep-awake",
  "@sentry/react-native",
  "react-native-audio-api",
  "react-native-config",
  "react-native-device-info",
  "react-native-haptic-feedback",
  "react-native-keychain",
  "react-native-maps",
  "react-native-permissions",
  "react-native-share",
];

const restrictImports = (...patterns) => ({
  "no-restricted-imports": [
    "error",
    {
      paths: [{ name: "lucide-react-native", message: "Import lucide-react-native/icons/<name>." }],
      patterns: [
        { group: PHONE_ONLY_LIBRARIES, message: "Only src/platform imports this library." },
        ...patterns,
      ],
    },
  ],
});

export default [
  { ignores: ["android/", "ios/", "dist/", "data/", "coverage/", "**/test-results/"] },
  { files: ["**/*.{js,jsx,mjs}"] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat["jsx-runtime"],
  {
    languageOptions: { ecmaVersion: "latest", sourceType: "module" },
    plugins: { "import-x": importX },
    settings: {
      react: { version: "detect" },
      "import-x/extensions": [".js", ".jsx", ".mjs"],
      "import-x/ignore": ["node_modules"],
      "import-x/internal-regex": `^(${Object.keys(pathAliases).join("|")})/`,
      "import-x/resolver-next": [
        createNodeResolver({
          extensions: [".js", ".jsx", ".mjs", ".json", ".ts", ".tsx"],
          alias: Object.fromEntries(
            Object.entries(pathAliases).map(([alias, directory]) => [
              alias,
              [path.resolve(import.meta.dirname, directory)],
            ]),
          ),
        }),
      ],
    },
    rules: {
      eqeqeq: "error",
      "no-shadow": "error",
      "no-var": "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import-x/named": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-duplicates": "error",
      "import-x/no-extraneous-dependencies": ["error", { packageDir: import.meta.dirname }],
      "import-x/no-unresolved": ["error", { ignore: ["\\?"] }],
      "react/prop-types": "off",
      "react/no-unescaped-entities": "off",
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ["App.js", "{src,web,dev}/**"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["index.js", "App.js", "{src,common}/**", ...PHONE_DEV_FILES],
    ignores: TEST_FILES,
    ...phoneRuntimeConfig,
  },
  { files: PHONE_DEV_FILES, languageOptions: { globals: { console: "readonly" } } },
  {
    files: ["App.js", "{src,web}/**"],
    ignores: ["src/platform/**", ...TEST_FILES],
    rules: restrictImports(),
  },
  {
    files: ["src/{api,redux}/**"],
    rules: restrictImports({
      regex: "^react(-native.*)?$",
      message: "The store also runs in Node.",
    }),
  },
  {
    files: ["src/realtime/**"],
    rules: restrictImports({
      regex: "^(react|@reduxjs)",
      message: "src/realtime is independent of React and Redux.",
    }),
  },
  {
    files: ["{web,dev,test,bench}/**"],
    ignores: PHONE_DEV_FILES,
    languageOptions: { globals: globals.browser },
  },
  {
    files: [
      "{server,dev,scripts,bench,native}/**",
      "*.config.{js,mjs}",
      "pathAliases.js",
      ...TEST_FILES,
    ],
    ignores: PHONE_DEV_FILES,
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ["**/*Worklet.js"], languageOptions: { globals: globals.audioWorklet } },
];
