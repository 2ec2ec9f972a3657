import ipaddr from "ipaddr.js";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "./HttpError.js";

/** An IPv6 client controls a whole /64 prefix. `ip` follows the `trust proxy` setting. */
const getAddressKey = ({ ip }) => {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
};

const createLimiter = ({ count, windowMs }) =>
  new RateLimiterMemory({ points: count, duration: windowMs / 1000 });

const createRateLimitError = (subject, { msBeforeNext }) =>
  new HttpError(ErrorCode.RATE_LIMITED, `Too many ${subject} from this client address`, {
    "Retry-After": Math.ceil(msBeforeNext / 1000),
  });

/** The limits per client address. Each method rejects with `rate_limited` beyond its limit. */
export const createAddressLimiter = ({ unknownCodeRate, newUserRate }) => {
  const unknownCodeLimiter = createLimiter(unknownCodeRate);
  const newUserLimiter = createLimiter(newUserRate);

  const consumePoint = (limiter, request, subject) =>
    limiter.consume(getAddressKey(request)).catch((usage) => {
      throw createRateLimitError(subject, usage);
    });

  /** A known code is refused too, or the response would still tell a correct guess apart. */
  const countJoinAttempt = async (request, isKnownCode) => {
    if (!isKnownCode) {
      await consumePoint(unknownCodeLimiter, request, "unknown codes");
      return;
    }
    const usage = await unknownCodeLimiter.get(getAddressKey(request));
    if (usage?.remainingPoints === 0 && usage.msBeforeNext > 0) {
      throw createRateLimitError("unknown codes", usage);
    }
  };

  const countNewUser = (request) => consumePoint(newUserLimiter, request, "new users");

  return { countJoinAttempt, countNewUser };
};
