import createMemoryStorage from "../../test/support/createMemoryStorage";
import StorageWriter from "./StorageWriter";

test("coalesces the writes to one key, and removes a key for null", async () => {
  const storage = createMemoryStorage({ draft: '"old"' });
  const setItem = jest.spyOn(storage, "setItem");
  const writer = new StorageWriter(storage, jest.fn());

  for (const count of [1, 2, 3]) writer.write("trip", { count });
  writer.write("draft", null);
  await writer.flush();
  expect(setItem.mock.calls).toEqual([["trip", '{"count":3}']]);
  expect(await storage.getAllKeys()).toEqual(["trip"]);
});

test("writes a value that arrives during a failing write, and reports the failure", async () => {
  const storage = createMemoryStorage();
  const onError = jest.fn();
  const writer = new StorageWriter(storage, onError);
  const quotaError = new Error("Quota exceeded");
  jest.spyOn(storage, "setItem").mockImplementationOnce(async () => {
    writer.write("draft", "second");
    throw quotaError;
  });

  writer.write("draft", "first");
  await writer.flush();
  expect(await storage.getItem("draft")).toBe('"second"');
  expect(onError.mock.calls).toEqual([[quotaError]]);
});
