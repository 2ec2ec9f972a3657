import path from "node:path";
import { defineConfig, mergeConfig } from "vite";
import { compression } from "vite-plugin-compression2";
import createBaseConfig from "./vite.base.config.mjs";

/** Builds the browser join page. */
export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: path.join(import.meta.dirname, "web"),
    plugins: [compression({ algorithms: ["brotliCompress", "gzip"], include: /\.(css|js|wasm)$/ })],
    build: {
      outDir: path.join(import.meta.dirname, "dist/web"),
      // In uncompressed kilobytes. It corresponds to the entry chunk's budget of 200 KB in Brotli.
      chunkSizeWarningLimit: 730,
      rolldownOptions: {
        // The package does not declare `sideEffects`, so its unused XML parser would be bundled.
        treeshake: { moduleSideEffects: [{ test: /react-native-svg/, sideEffects: false }] },
      },
    },
  }),
);
