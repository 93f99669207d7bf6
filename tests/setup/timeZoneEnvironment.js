const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs one test file in the `timeZone` of its `@jest-environment-options`. A test cannot do this
 * itself, because its `process.env` is a copy that Node's clock never reads.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.previousTimeZone = process.env.TZ;
  }

  async setup() {
    await super.setup();
    process.env.TZ = this.timeZone;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
