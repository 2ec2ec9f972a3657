const { defineConfig } = require("drizzle-kit");

module.exports = defineConfig({
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./server/db/schema.js",
  out: "./server/db/migrations",
});
