/** Asserts that the pending `response` is a protocol error whose message contains `parameterName`. */
export const expectError = async (response, status, code, parameterName = "") => {
  expect(await response).toMatchObject({
    status,
    body: { error: { code, message: expect.stringContaining(parameterName) } },
  });
};
