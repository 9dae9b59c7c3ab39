const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone(name)`. Their own process.env is a copy, which Date ignores. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
    this.global.setTimeZone('Europe/Rome');
  }
};
