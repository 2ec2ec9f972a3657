/** The Billing of a build with no store. docs/billing.md describes the interface. */
const billing = {
  products: async () => [],
  async purchase(productId) {
    throw new Error(`Cannot purchase productId ${productId}: no store is connected`);
  },
  restore: async () => [],
  entitlements: async () => [],
};

export default billing;
