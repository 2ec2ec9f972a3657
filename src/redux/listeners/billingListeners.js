import { isAnyOf } from "@reduxjs/toolkit";
import { selectUser } from "../slices/sessionSlice";
import { purchaseProduct, syncEntitlements } from "../thunks/billingThunks";
import { fetchAccount, signIn } from "../thunks/sessionThunks";

/**
 * Posts the store's receipts after a launch, a sign-in, a failed upload or the end of a subscription
 * period, until that succeeds.
 */
const registerBillingListeners = ({ dispatch, onAction, observe }) => {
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
  observe(
    (state) => selectUser(state)?.isSubscriber,
    (_, wasSubscriber) => {
      isSyncRequired ||= Boolean(wasSubscriber);
    },
  );
};

export default registerBillingListeners;
