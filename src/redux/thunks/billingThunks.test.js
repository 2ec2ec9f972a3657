import { ClientErrorCode } from "@utils/clientErrorCodes";
import { fetchProducts, restorePurchases } from "./billingThunks";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("products() times out after 10 s, and restore(), which can prompt the user, does not", async () => {
  const pendingPromise = new Promise(() => {});
  const billing = { products: () => pendingPromise, restore: () => pendingPromise };
  const onSettled = jest.fn();
  for (const thunk of [fetchProducts, restorePurchases]) {
    thunk()(jest.fn(), jest.fn(), { billing }).then(onSettled);
  }

  await jest.advanceTimersByTimeAsync(9999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled.mock.calls).toMatchObject([
    [{ type: fetchProducts.rejected.type, error: { code: ClientErrorCode.REQUEST_TIMEOUT } }],
  ]);
});
