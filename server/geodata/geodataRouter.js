import { Router } from "express";
import * as z from "zod/mini";
import { placeQuerySchema } from "../../common/fieldSchemas.js";
import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "../http/HttpError.js";
import { parseRequest } from "../http/parseRequest.js";
import { MAX_TILE_ZOOM } from "./geodataSchema.js";
import { openGeodata } from "./openGeodata.js";

/** Clients add the tile set's version to each tile URL. */
const TILE_CACHE_CONTROL = "public, max-age=31536000, immutable";

const placeSearchSchema = z.object({ q: placeQuerySchema });

const tileIndexSchema = z.pipe(
  z.string().check(z.regex(/^\d{1,9}$/, "must be a non-negative integer")),
  z.transform(Number),
);
const tileCoordinatesSchema = z
  .object({ z: tileIndexSchema, x: tileIndexSchema, y: tileIndexSchema })
  .check(
    z.refine((tile) => tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z, {
      path: ["z"],
      message: `must be at most ${MAX_TILE_ZOOM}, with x and y below 2^z`,
    }),
  );

/** Serves the place search and the browser's basemap. Returns `{router, close}`. */
export const createGeodataRouter = ({ config, authenticate }) => {
  let geodata = null;
  const requireGeodata = () => {
    geodata ??= openGeodata(config.geodataPath);
    if (geodata) return geodata;
    throw new HttpError(
      ErrorCode.SERVICE_UNAVAILABLE,
      "The file at GEODATA_PATH does not exist; `npm run build` generates it",
    );
  };

  const router = Router();

  router.get("/places", authenticate, (request, response) => {
    const { q: query } = parseRequest(placeSearchSchema, request.query);
    response.json(requireGeodata().searchPlaces(query));
  });

  router.get("/basemap", (_request, response) => {
    response.json(
      config.googleMapsWebApiKey
        ? { provider: "google", apiKey: config.googleMapsWebApiKey }
        : { provider: "overview", version: requireGeodata().tileVersion, maxZoom: MAX_TILE_ZOOM },
    );
  });

  router.get("/basemap/tiles/:z/:x/:y", (request, response) => {
    const coordinates = parseRequest(tileCoordinatesSchema, request.params);
    const data = requireGeodata().findTile(coordinates);
    response.set("Cache-Control", TILE_CACHE_CONTROL);
    if (data) {
      response
        .type("application/vnd.mapbox-vector-tile")
        .set("Content-Encoding", "gzip")
        .send(data);
    } else {
      response.status(204).end();
    }
  });

  return { router, close: () => geodata?.close() };
};
