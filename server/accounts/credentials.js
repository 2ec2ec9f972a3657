import { createHash, createHmac, randomBytes } from "node:crypto";

// Keys and tokens have 256 bits of entropy, so a fast unsalted hash protects them.
const hashSecret = (secret) => createHash("sha256").update(secret).digest("base64url");

export const hashToken = hashSecret;
export const hashDeviceKey = (deviceKey) => hashSecret(deviceKey.toLowerCase());

export const generateTokenSalt = () => randomBytes(16).toString("base64url");

/**
 * A user has one token, which only the holder of the device key can derive. Repeated joins and
 * sign-ins therefore store nothing new, and discarding `tokenSalt` revokes the token for good.
 */
export const deriveToken = (deviceKey, tokenSalt) =>
  createHmac("sha256", tokenSalt).update(deviceKey.toLowerCase()).digest("base64url");

/** Returns the token of an `Authorization: Bearer` header value, or undefined. */
export const parseBearerToken = (authorization) => authorization?.match(/^Bearer +(\S+)$/i)?.[1];
