import { randomUUID } from "node:crypto";
import { FREE_TRIP_COUNT } from "../../common/limits.js";
import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "../http/HttpError.js";
import { deriveToken, generateTokenSalt, hashDeviceKey, hashToken } from "./credentials.js";

const createUnauthorizedError = () =>
  new HttpError(ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid or revoked", {
    "WWW-Authenticate": "Bearer",
  });

/** Identity, tokens and the trip allowance. */
export const createUserService = ({ clock, database, queries }) => {
  /** Returns the id of the user of `token`. */
  const authenticateToken = (token) => {
    const user = token && queries.selectUserIdByTokenHash.get({ tokenHash: hashToken(token) });
    if (!user) throw createUnauthorizedError();
    return user.id;
  };

  const requireUser = (userId) => {
    const user = queries.selectUser.get({ id: userId });
    if (!user) throw createUnauthorizedError();
    return user;
  };

  const requireSignedInUser = (userId) => {
    const user = requireUser(userId);
    if (user.authKind === "owner") return user;
    throw new HttpError(
      ErrorCode.OWNER_REQUIRED,
      "authKind must be owner; POST /auth/session first",
    );
  };

  const findUserByDeviceKey = (deviceKey) =>
    queries.selectUserByKeyHash.get({ keyHash: hashDeviceKey(deviceKey) });

  /** Returns the protocol's `user` object. */
  const getProfile = (userId) => {
    const { id, authKind, displayName, freeTripsUsed, tripPasses, subscribedUntil } =
      requireUser(userId);
    const isSubscriber = subscribedUntil > clock.now();
    return { id, authKind, displayName, freeTripsUsed, tripPasses, isSubscriber };
  };

  const insertGuest = (deviceKey) => {
    const user = { id: randomUUID(), keyHash: hashDeviceKey(deviceKey), createdAt: clock.now() };
    queries.insertDevice.run(user);
    queries.insertUser.run(user);
    return requireUser(user.id);
  };

  /** Returns `{token, user}`, and creates a guest for an unknown key. Runs inside a transaction. */
  const issueToken = (deviceKey) => {
    const user = findUserByDeviceKey(deviceKey) ?? insertGuest(deviceKey);
    const tokenSalt = user.tokenSalt ?? generateTokenSalt();
    const token = deriveToken(deviceKey, tokenSalt);
    if (user.tokenSalt === null) {
      queries.updateUserToken.run({ id: user.id, tokenSalt, tokenHash: hashToken(token) });
    }
    return { token, user };
  };

  const signIn = ({ deviceKey, displayName }) =>
    database.runTransaction(() => {
      const { token, user } = issueToken(deviceKey);
      queries.updateUserAuthKind.run({ id: user.id, authKind: "owner" });
      if (displayName) queries.updateUserName.run({ id: user.id, displayName });
      return { token, user: getProfile(user.id) };
    });

  /** The name of a user's first membership becomes the name of their account. */
  const setNameIfMissing = (user, displayName) => {
    if (user.displayName === null) queries.updateUserName.run({ id: user.id, displayName });
  };

  /** Uses the subscription, else a free trip, else a pass. Runs inside a transaction. */
  const spendAllowance = (user, now) => {
    if (user.subscribedUntil > now) return;
    if (user.freeTripsUsed < FREE_TRIP_COUNT) {
      queries.incrementFreeTripsUsed.run(user);
    } else if (user.tripPasses > 0) {
      queries.addTripPasses.run({ id: user.id, count: -1 });
    } else {
      throw new HttpError(
        ErrorCode.ALLOWANCE_EXHAUSTED,
        `freeTripsUsed is ${FREE_TRIP_COUNT}, tripPasses is 0 and isSubscriber is false`,
      );
    }
  };

  return {
    authenticateToken,
    requireSignedInUser,
    findUserByDeviceKey,
    getProfile,
    issueToken,
    signIn,
    setNameIfMissing,
    spendAllowance,
  };
};
