import parseJoinLink from "./parseJoinLink";

const SERVER_URL = "https://trips.example";

test.each([
  "https://trips.example/j/K7MQ4T",
  "HTTPS://TRIPS.EXAMPLE/J/K7MQ4T",
  "https://trips.example/j/k7m-q4t/?source=chat#top",
  "roamcall://j/k7mq4t",
])("reads the code from %s", (url) => {
  expect(parseJoinLink(url, SERVER_URL)).toBe("K7MQ4T");
});

test.each([
  "https://other.example/j/K7MQ4T",
  "https://trips.example.other.example/j/K7MQ4T",
  "https://trips.example/",
  "https://trips.example/j/?next=/j/K7MQ4T",
  "roamcall://j/",
  "roamcall://settings",
])("ignores %s", (url) => {
  expect(parseJoinLink(url, SERVER_URL)).toBeNull();
});
