const DAY_MS = 24 * 60 * 60 * 1000;
const SUBSCRIPTION_DAYS = { monthly: 30, yearly: 365 };
const RECEIPT_PATTERN = /^dev:(pass|monthly|yearly):(.+)$/;

/** Returns a `verifyReceipt` that accepts `dev:<pass|monthly|yearly>:<storeTransactionId>`. */
export const createDevReceiptVerifier = (clock) => async (receipt) => {
  const match = RECEIPT_PATTERN.exec(receipt);
  if (!match) return null;
  const [, kind, storeTransactionId] = match;
  const activeUntil = kind === "pass" ? null : clock.now() + SUBSCRIPTION_DAYS[kind] * DAY_MS;
  return { kind, storeTransactionId, activeUntil };
};
