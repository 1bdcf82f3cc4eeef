const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Adds the global `setTimeZone`. A test cannot set TZ itself: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
