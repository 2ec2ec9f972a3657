import { waitUntil } from "./waitUntil.js";

/** Waits until `getValue()` equals the JSON value `expectedValue`, and fails with the difference. */
const waitForEqual = async (getValue, expectedValue) => {
  try {
    await waitUntil(() => JSON.stringify(getValue()) === JSON.stringify(expectedValue));
  } finally {
    expect(getValue()).toEqual(expectedValue);
  }
};

export default waitForEqual;
