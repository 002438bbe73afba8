const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// The Firebase SDKs reach the emulators through Node's network stack, so they load their Node builds.
const NODE_PACKAGE_PATTERN =
  /(^|node_modules\/)(@?firebase|@grpc|@google-cloud|google-|gaxios|jwks-rsa|jose|uuid|@opentelemetry)/;

module.exports = (request, options) => {
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {...workletOptions, defaultResolver: options.defaultResolver}),
  });
};
