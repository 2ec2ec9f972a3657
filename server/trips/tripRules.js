import { randomInt } from "node:crypto";
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from "../../common/joinCode.js";
import { TRIP_DURATION_MS } from "../../common/limits.js";
import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "../http/HttpError.js";

// In this file, `trip` is a row of the trips table.

export const generateJoinCode = () =>
  Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
  ).join("");

/** A trip is closed from `closesAt` on, whether or not the expiry job has recorded that. */
export const isTripClosed = (trip, now) => trip.closedAt !== null || trip.closesAt <= now;

export const assertTripOpen = (trip, now) => {
  if (isTripClosed(trip, now)) throw new HttpError(ErrorCode.TRIP_CLOSED, "The trip is closed");
};

export const isTripUnlimited = (trip, now) =>
  trip.unlimitedUntil !== null && trip.unlimitedUntil > (trip.closedAt ?? now);

/** A trip closes 24 h after its owner's subscription ends, or 24 h from `now` without one. */
export const calculateDeadline = (subscribedUntil, now) => ({
  unlimitedUntil: subscribedUntil > now ? subscribedUntil : null,
  closesAt: Math.max(subscribedUntil, now) + TRIP_DURATION_MS,
});

/** Returns the `closedAt` and `closedReason` of a trip that closes no later than `now`. */
export const calculateClosure = ({ closedAt, closedReason, closesAt }, now) => {
  if (closedAt !== null) return { closedAt, closedReason };
  return closesAt <= now
    ? { closedAt: closesAt, closedReason: "expired" }
    : { closedAt: now, closedReason: "owner" };
};

export const getDestination = ({ destinationName, destinationLat, destinationLon }) =>
  destinationName === null
    ? null
    : { name: destinationName, lat: destinationLat, lon: destinationLon };

export const toDestinationColumns = (destination) => ({
  destinationName: destination?.name ?? null,
  destinationLat: destination?.lat ?? null,
  destinationLon: destination?.lon ?? null,
});

/** Returns the protocol's `trip` object. */
export const serializeTrip = (trip, now) => ({
  id: trip.id,
  ownerId: trip.ownerId,
  name: trip.name,
  code: trip.code,
  mode: trip.mode,
  destination: getDestination(trip),
  startedAt: trip.startedAt,
  closesAt: isTripUnlimited(trip, now) ? null : trip.closesAt,
  ...(isTripClosed(trip, now)
    ? { status: "closed", ...calculateClosure(trip, now) }
    : { status: "active", closedAt: null, closedReason: null }),
});
