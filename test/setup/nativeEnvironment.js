const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces `fetch` with a stub, so Node's is exposed under another name. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(...constructorArguments) {
    super(...constructorArguments);
    this.global.nodeFetch = fetch;
  }
};
