import { readFile } from "node:fs/promises";
import path from "node:path";
import express from "express";
import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";
import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "./HttpError.js";

// A pattern without parameters, so that a truncated, extended or malformed link opens the Join form.
export const JOIN_PAGE_PATHS = ["/", /^\/j(?:\/.*)?$/i];

const GOOGLE_TILE_ORIGIN = "https://tile.googleapis.com";
/** react-native-web inserts its rules into an empty style element, through the CSSOM. */
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const createPolicyMiddleware = ({ googleMapsWebApiKey }) => {
  const tileOrigins = googleMapsWebApiKey ? [GOOGLE_TILE_ORIGIN] : [];
  return helmet.contentSecurityPolicy({
    // The defaults include upgrade-insecure-requests, which breaks the page over plain HTTP.
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", EMPTY_STYLE_HASH],
      fontSrc: "'self'",
      imgSrc: ["'self'", "data:", ...tileOrigins],
      connectSrc: ["'self'", ...tileOrigins],
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
    },
  });
};

/** Serves the build of web/ in `config.webDirectory`. The page is the same for every code. */
export const createJoinPageRouter = ({ config }) => {
  const { webDirectory } = config;
  const router = express.Router();

  const readPage = () =>
    readFile(path.join(webDirectory, "index.html"), "utf8").catch((error) => {
      if (error.code !== "ENOENT") throw error;
      throw new HttpError(
        ErrorCode.SERVICE_UNAVAILABLE,
        "WEB_DIRECTORY has no index.html; run `npm run build`",
      );
    });

  router.get(JOIN_PAGE_PATHS, createPolicyMiddleware(config), async (request, response) => {
    // Link previews need an absolute image URL.
    const origin = encodeURI(`${request.protocol}://${request.host}`);
    const html = (await readPage()).replace(/(?<=property="og:image" content=")/, () => origin);
    response.set("Cache-Control", "no-cache").send(html);
  });

  // Every file name in assets/ contains a hash of the file's content.
  router.use(
    "/assets",
    expressStaticGzip(path.join(webDirectory, "assets"), {
      enableBrotli: true,
      orderPreference: ["br"],
      index: false,
      serveStatic: { immutable: true, maxAge: "1y" },
    }),
  );
  router.get(
    /^\/[\w-]+\.png$/,
    // A messenger's web client embeds the icon and the link preview's image.
    helmet.crossOriginResourcePolicy({ policy: "cross-origin" }),
    express.static(webDirectory, { maxAge: "1d" }),
  );
  return router;
};
