import path from "node:path";
import js from "@eslint/js";
import { createNodeResolver, importX } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import pathAliases from "./pathAliases.js";

const TEST_FILES = ["**/*.test.{js,jsx}", "test/**", "jest.setup.js"];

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

/** The globals that React Native and browsers both provide. `crypto` has only getRandomValues. */
const PHONE_GLOBALS = Object.fromEntries(
  [
    "AbortController",
    "WebSocket",
    "cancelAnimationFrame",
    "clearInterval",
    "clearTimeout",
    "crypto",
    "performance",
    "queueMicrotask",
    "requestAnimationFrame",
    "setInterval",
    "setTimeout",
  ].map((name) => [name, "readonly"]),
);

const PROPERTIES_MISSING_ON_HERMES = [
  ...[
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property })),
  { object: "crypto", property: "randomUUID" },
  { object: "crypto", property: "subtle" },
  { object: "Array", property: "fromAsync" },
  { property: "toSorted" },
  { property: "formatToParts" },
].map((entry) => ({ ...entry, message: "Hermes does not implement it on every platform." }));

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
    files: ["index.js", "App.js", "{src,common}/**"],
    ignores: TEST_FILES,
    languageOptions: { globals: PHONE_GLOBALS },
    rules: { "no-restricted-properties": ["error", ...PROPERTIES_MISSING_ON_HERMES] },
  },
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
    languageOptions: { globals: globals.browser },
  },
  {
    files: [
      "{server,dev,scripts,bench,native}/**",
      "*.config.{js,mjs}",
      "pathAliases.js",
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ["**/*Worklet.js"], languageOptions: { globals: globals.audioWorklet } },
];
