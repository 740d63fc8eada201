const preset = require("jest-expo/jest-preset");

const fetchWithoutKeepAlive = require("./fetchWithoutKeepAlive");

/** The presets replace `fetch` with a native module's stand-in. Tests reach the real backend through Node's. */
module.exports = class PhoneEnvironment extends require(preset.testEnvironment) {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = {
      fetch: fetchWithoutKeepAlive,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      URL,
    };
  }
};
