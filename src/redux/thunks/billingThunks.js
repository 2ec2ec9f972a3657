import { createAsyncThunk } from "@reduxjs/toolkit";
import ApiError from "@api/ApiError";
import { REQUEST_TIMEOUT_MS } from "@api/httpClient";
import { ErrorCode } from "@common/protocol";
import { ClientErrorCode } from "@utils/clientErrorCodes";
import { selectHasAllowance } from "../selectors/allowanceSelectors";
import { selectIsSignedIn, userUpdated } from "../slices/sessionSlice";

/** Replaces a store's own error, whose codes are unknown to the app. */
const callBilling = async (billing, methodName, ...methodArguments) => {
  try {
    return await billing[methodName](...methodArguments);
  } catch (error) {
    throw new ApiError(
      ClientErrorCode.STORE_FAILED,
      `billing.${methodName} failed: ${error.message}`,
    );
  }
};

/** Like `callBilling`, with the request timeout. For methods that never wait for the user. */
const queryBilling = (billing, methodName) =>
  new Promise((resolve, reject) => {
    const timerId = setTimeout(() => {
      const message = `billing.${methodName} did not settle in ${REQUEST_TIMEOUT_MS} ms`;
      reject(new ApiError(ClientErrorCode.REQUEST_TIMEOUT, message));
    }, REQUEST_TIMEOUT_MS);
    callBilling(billing, methodName)
      .then(resolve, reject)
      .finally(() => clearTimeout(timerId));
  });

/** Posts every receipt. Resolves to the error for an invalid one, or to null. */
const submitReceipts = async (entitlements, { dispatch, extra }) => {
  let invalidReceiptError = null;
  for (const { receipt } of entitlements) {
    try {
      dispatch(userUpdated((await extra.api.submitReceipt(receipt)).user));
    } catch (error) {
      if (error.code !== ErrorCode.INVALID_RECEIPT) throw error;
      invalidReceiptError = error;
    }
  }
  return invalidReceiptError;
};

const submitStoredReceipts = async (thunkApi) => {
  await submitReceipts(await queryBilling(thunkApi.extra.billing, "entitlements"), thunkApi);
};

/** Resolves to whether the user can now create a trip. */
const redeemEntitlements = async (entitlements, thunkApi) => {
  const invalidReceiptError = await submitReceipts(entitlements, thunkApi);
  const hasAllowance = selectHasAllowance(thunkApi.getState());
  if (invalidReceiptError && !hasAllowance) throw invalidReceiptError;
  return hasAllowance;
};

export const fetchProducts = createAsyncThunk("billing/fetchProducts", (_, { extra }) =>
  queryBilling(extra.billing, "products"),
);

/** Posts the store's receipts again, which credits a failed upload or a renewal. */
export const syncEntitlements = createAsyncThunk(
  "billing/syncEntitlements",
  (_, thunkApi) => submitStoredReceipts(thunkApi),
  { condition: (_, { getState }) => selectIsSignedIn(getState()) },
);

/**
 * The payload is whether the user can now create a trip. The store opens only if the server is
 * reachable and earlier purchases leave no allowance, so a retry never charges twice.
 */
export const purchaseProduct = createAsyncThunk(
  "billing/purchaseProduct",
  async ({ productId }, thunkApi) => {
    const { dispatch, getState, extra } = thunkApi;
    dispatch(userUpdated((await extra.api.getAccount()).user));
    await submitStoredReceipts(thunkApi);
    if (selectHasAllowance(getState())) return true;

    const entitlement = await callBilling(extra.billing, "purchase", productId);
    if (!entitlement) return false;
    try {
      return await redeemEntitlements([entitlement], thunkApi);
    } catch (error) {
      if (error.code === ErrorCode.INVALID_RECEIPT) throw error;
      throw new ApiError(ClientErrorCode.RECEIPT_UPLOAD_FAILED, error.message);
    }
  },
);

/** The payload is whether the user can now create a trip. */
export const restorePurchases = createAsyncThunk("billing/restorePurchases", async (_, thunkApi) =>
  redeemEntitlements(await callBilling(thunkApi.extra.billing, "restore"), thunkApi),
);
