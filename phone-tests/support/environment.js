const { default: SkiaEnvironment } = require('@shopify/react-native-skia/jestEnv.js');
const { JSDOM } = require('jsdom');

/** Loads each package's React Native build, and gives it the network APIs that a phone has. */
module.exports = class PhoneEnvironment extends SkiaEnvironment {
  exportConditions() {
    return ['require', 'react-native'];
  }

  /** `run_start` follows the preset's setup, which installs a `fetch` that needs native code. */
  handleTestEvent({ name }) {
    if (name !== 'run_start') return;
    this.global.fetch = fetch;
    this.global.XMLHttpRequest = new JSDOM('', { url: 'http://localhost' }).window.XMLHttpRequest;
  }
};
