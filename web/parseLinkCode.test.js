import parseLinkCode from "./parseLinkCode";

test.each([
  ["/j/K7MQ4T", "K7MQ4T"],
  ["/J/k7mq4t/", "K7MQ4T"],
  ["/j/K7M-Q4T", "K7MQ4T"],
  ["/j/K7M%20Q4T", "K7MQ4T"],
  ["/j/K7MQ4T).", "K7MQ4T"],
  ["/j/K7MQ4T%E2%80%8B", "K7MQ4T"],
  ["/j/K7MQ4T%20see%20you", "K7MQ4T"],
  ["/j/K7M%", "K7M"],
  ["/j/", ""],
  ["/", ""],
])("parses pathname %s as code %j", (pathname, expectedCode) => {
  expect(parseLinkCode(pathname)).toBe(expectedCode);
});
