import { ErrorCode } from "../../common/protocol.js";
import { HttpError } from "../http/HttpError.js";

export const createEntitlementService = ({ database, queries, users, trips, verifyReceipt }) => {
  /**
   * Returns the ids of the users whose subscriptions changed. A known transaction keeps its `kind`
   * and `activeUntil`, so presenting a receipt again extends nothing.
   */
  const savePurchase = (userId, { storeTransactionId, kind, activeUntil }) => {
    const stored = queries.selectEntitlement.get({ storeTransactionId });
    if (!stored) {
      queries.insertEntitlement.run({ storeTransactionId, userId, kind, activeUntil });
      if (kind !== "pass") return [userId];
      queries.addTripPasses.run({ id: userId, count: 1 });
      return [];
    }
    if (stored.kind === "pass" || stored.userId === userId) return [];
    queries.updateEntitlementUser.run({ storeTransactionId, userId });
    return stored.userId === null ? [userId] : [userId, stored.userId];
  };

  const redeemReceipt = async (userId, receipt) => {
    users.requireSignedInUser(userId);
    const purchase = await verifyReceipt(receipt);
    if (!purchase) throw new HttpError(ErrorCode.INVALID_RECEIPT, "receipt was not accepted");
    // The account can be deleted while the store verifies the receipt.
    users.requireSignedInUser(userId);
    database
      .runTransaction(() => savePurchase(userId, purchase).flatMap(trips.saveDeadlinesOfOwner))
      .forEach(trips.publishTrip);
  };

  return { redeemReceipt };
};
