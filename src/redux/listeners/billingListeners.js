import { isAnyOf } from "@reduxjs/toolkit";
import { purchaseProduct, syncEntitlements } from "../thunks/billingThunks";
import { fetchAccount, signIn } from "../thunks/sessionThunks";

/** Posts the store's receipts after a launch, a sign-in or a failed upload, until that succeeds. */
const registerBillingListeners = ({ dispatch, onAction }) => {
  let isSyncRequired = true;

  const startSync = () => {
    isSyncRequired = false;
    dispatch(syncEntitlements());
  };

  // The account is fetched at launch and on each resync. Waiting for it proves that the server is
  // reachable, and keeps its response from overwriting the credited user.
  onAction(fetchAccount.fulfilled, () => isSyncRequired && startSync());
  onAction(signIn.fulfilled, startSync);
  onAction(isAnyOf(purchaseProduct.rejected, syncEntitlements.rejected), () => {
    isSyncRequired = true;
  });
};

export default registerBillingListeners;
