const { TestEnvironment } = require('jest-environment-node');

const fetchWithoutKeepAlive = require('../testing/fetchWithoutKeepAlive');

/**
 * Lets a test run again only if the emulator corrupted a gRPC stream during it. `jest.retryTimes`
 * takes no condition, so any other retry starts with the first attempt's errors, and Jest does not
 * run a test that already has errors.
 */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  finalErrorsByTest = new Map();

  async setup() {
    await super.setup();
    this.global.fetch = fetchWithoutKeepAlive;
  }

  handleTestEvent({ name, test }) {
    if (name === 'test_start') {
      this.global.corruptStreamCount = 0;
      test.errors.push(...(this.finalErrorsByTest.get(test) ?? []));
    }
    if (name === 'test_done' && this.global.corruptStreamCount === 0) {
      this.finalErrorsByTest.set(test, [...test.errors]);
    }
  }
};
