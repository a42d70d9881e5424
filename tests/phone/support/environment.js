const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo puts stubs in place of the network. This hands Node's own to the set-up. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = {
      fetch,
      Headers,
      Request,
      Response,
      URL,
      URLSearchParams,
      AbortController,
    };
  }
};
