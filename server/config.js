import path from "node:path";
import express from "express";
import * as z from "zod/mini";
import { FLOOR_IDLE_TIMEOUT_MS, MAX_TRANSMISSION_MS } from "../common/limits.js";
import { createIntegerTextSchema } from "../common/valueSchemas.js";
import { describeIssues } from "./describeIssues.js";
import { omitEmptyValues } from "./omitEmptyValues.js";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

const DEFAULT_LIMITS = Object.freeze({
  maxPayloadBytes: 16 * 1024,
  maxActiveMembers: 100,
  maxSocketsPerMember: 4,
  unknownCodeRate: { count: 20, windowMs: 10 * 60_000 },
  newUserRate: { count: 200, windowMs: 60 * 60_000 },
  chatRate: { count: 120, windowMs: 60_000 },
  frameRate: { count: 500, windowMs: 10_000 },
  congestedBufferBytes: 64 * 1024,
  maxBufferBytes: 1024 * 1024,
  pingIntervalMs: 25_000,
  socketIdleTimeoutMs: 60_000,
  floorIdleTimeoutMs: FLOOR_IDLE_TIMEOUT_MS,
  maxTransmissionMs: MAX_TRANSMISSION_MS,
  fixBroadcastIntervalMs: 1000,
  fixWriteIntervalMs: 4000,
  purgeIntervalMs: 1000,
});

/** A setting that prevents start-up. The message names the environment variable. */
export class ConfigError extends Error {
  name = "ConfigError";
}

const parseTrustProxy = (text) => {
  if (text === "true" || text === "false") return text === "true";
  return /^\d+$/.test(text) ? Number(text) : text;
};

const isValidTrustProxy = (value) => {
  try {
    express().set("trust proxy", value);
    return true;
  } catch {
    return false;
  }
};

const parseFingerprints = (text) => text.toUpperCase().match(/[^\s,]+/g) ?? [];
const isFingerprint = (text) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(text);

const createTransformSchema = (transformText) => z.pipe(z.string(), z.transform(transformText));

const environmentSchema = z.object({
  PORT: z._default(createIntegerTextSchema(0, 65_535), 3000),
  HOST: z._default(z.string(), "127.0.0.1"),
  DATABASE_PATH: z.optional(z.string()),
  GEODATA_PATH: z.optional(z.string()),
  WEB_DIRECTORY: z.optional(z.string()),
  TRUST_PROXY: z._default(
    createTransformSchema(parseTrustProxy).check(
      z.refine(isValidTrustProxy, "must be true, false, a hop count or a list of subnets"),
    ),
    "loopback",
  ),
  LOG_LEVEL: z._default(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`), "info"),
  GOOGLE_MAPS_WEB_API_KEY: z.optional(
    z.string().check(z.regex(/^[\w-]+$/, "must contain only letters, digits, _ and -")),
  ),
  APPLE_APP_ID: z.optional(
    z.string().check(z.regex(/^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$/, "must be <team id>.<bundle id>")),
  ),
  ANDROID_CERTIFICATE_FINGERPRINTS: z._default(
    createTransformSchema(parseFingerprints).check(
      z.refine(
        (fingerprints) => fingerprints.every(isFingerprint),
        "must be comma-separated SHA-256 fingerprints of 32 colon-separated hex pairs",
      ),
    ),
    [],
  ),
});

/** Returns the `config` of `createServer` for the variables in `environment`, or throws a ConfigError. */
export const loadConfig = (
  environment,
  { rootDirectory, defaultDatabasePath = "data/roamcall.sqlite" },
) => {
  const { success, data, error } = environmentSchema.safeParse(omitEmptyValues(environment));
  if (!success) throw new ConfigError(describeIssues(error, "environment"));

  const resolvePath = (configuredPath, defaultPath) =>
    path.resolve(configuredPath ?? path.join(rootDirectory, defaultPath));

  return {
    port: data.PORT,
    host: data.HOST,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    databasePath: resolvePath(data.DATABASE_PATH, defaultDatabasePath),
    geodataPath: resolvePath(data.GEODATA_PATH, "data/geodata.sqlite"),
    webDirectory: resolvePath(data.WEB_DIRECTORY, "dist/web"),
    migrationsDirectory: path.resolve(rootDirectory, "server/db/migrations"),
    googleMapsWebApiKey: data.GOOGLE_MAPS_WEB_API_KEY ?? null,
    appleAppId: data.APPLE_APP_ID ?? null,
    androidCertificateFingerprints: data.ANDROID_CERTIFICATE_FINGERPRINTS,
    limits: DEFAULT_LIMITS,
  };
};
