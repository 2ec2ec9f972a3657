import path from "node:path";
import { defineConfig, mergeConfig } from "vite";
import createBaseConfig from "../../vite.base.config.mjs";

/** Builds the phone preview for the browser tests. `npm run dev` serves it without a build. */
export default defineConfig(({ mode }) =>
  mergeConfig(createBaseConfig(mode), {
    root: import.meta.dirname,
    base: "/dev/",
    publicDir: path.join(import.meta.dirname, "../../web/public"),
    build: {
      minify: false,
      rolldownOptions: {
        input: ["index.html", "phone.html"].map((name) => path.join(import.meta.dirname, name)),
      },
    },
  }),
);
