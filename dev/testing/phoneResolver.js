const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');
const resolveForNode = require('./nodeResolver');

// The Firebase SDKs reach the emulators through Node's network stack.
const NODE_PACKAGE_PATTERN =
  /(^|node_modules\/)(@?firebase|@grpc|@google-cloud|google-|gaxios|jwks-rsa|jose|uuid|@opentelemetry)/;

module.exports = (request, options) => {
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir)) {
    return resolveForNode(request, options);
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {...workletOptions, defaultResolver: options.defaultResolver}),
  });
};
