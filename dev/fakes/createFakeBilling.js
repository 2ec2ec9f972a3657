import { v4 as createUuid } from "uuid";

const STORAGE_KEY = "entitlements";

const PRODUCTS = [
  { id: "dev.pass", kind: "pass", displayPrice: "$1.99" },
  { id: "dev.monthly", kind: "monthly", displayPrice: "$3.99" },
  { id: "dev.yearly", kind: "yearly", displayPrice: "$23.99" },
];

/**
 * A Billing whose purchases end at once with the selected outcome: "success", "cancel" or
 * "failure". Only the dev server accepts its receipts. `storage` stands for the store account, so
 * it must not be `services.storage`, which sign-out clears.
 */
const createFakeBilling = ({ storage }) => {
  let outcome = "success";

  const readEntitlements = async () => JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];

  return {
    products: async () => PRODUCTS,
    async purchase(productId) {
      if (outcome === "cancel") return null;
      if (outcome === "failure") throw new Error(`Purchase of productId ${productId} failed`);
      const { kind } = PRODUCTS.find(({ id }) => id === productId);
      const entitlement = { receipt: `dev:${kind}:${createUuid()}` };
      await storage.setItem(
        STORAGE_KEY,
        JSON.stringify([...(await readEntitlements()), entitlement]),
      );
      return entitlement;
    },
    async restore() {
      if (outcome === "failure") throw new Error('Restore failed because outcome is "failure"');
      return readEntitlements();
    },
    entitlements: readEntitlements,
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
};

export default createFakeBilling;
