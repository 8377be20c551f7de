const { default: SkiaEnvironment } = require('@shopify/react-native-skia/jestEnv.js');
const { JSDOM } = require('jsdom');

const fetchWithoutKeepAlive = require('../../testing/fetchWithoutKeepAlive');

/** Loads each package's React Native build, and gives it the network APIs that a phone has. */
module.exports = class PhoneEnvironment extends SkiaEnvironment {
  dom = new JSDOM('', { url: 'http://localhost' });
  timers = [];

  exportConditions() {
    return ['require', 'react-native'];
  }

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  /** `run_start` follows the preset's setup, which installs a `fetch` that needs native code. */
  handleTestEvent({ name }) {
    if (name !== 'run_start') return;
    this.global.fetch = fetchWithoutKeepAlive;
    this.global.XMLHttpRequest = this.dom.window.XMLHttpRequest;
  }

  async teardown() {
    // Closing a Firestore stream starts a 45 s timeout that its WebChannel library never clears.
    this.timers.forEach((timer) => clearTimeout(timer));
    this.dom.window.close();
    await super.teardown();
  }
};
