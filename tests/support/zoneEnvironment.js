const { TestEnvironment } = require("jest-environment-node");

const fetchWithoutKeepAlive = require("./fetchWithoutKeepAlive");

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which Node's clock does not read. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.fetch = fetchWithoutKeepAlive;
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone("UTC");
  }

  async teardown() {
    this.global.setTimeZone("UTC");
    await super.teardown();
  }
};
