/**
 * Resolves to Node builds, except for the Firestore client. Its Node build listens over gRPC, where
 * the emulator corrupts a stream that gets concurrent updates. Its browser build uses WebChannel,
 * as the phone does.
 */
module.exports = (request, options) => {
  const platform = request === '@firebase/firestore' ? 'browser' : 'node';
  return options.defaultResolver(request, {
    ...options,
    conditions: [platform, 'require', 'default'],
  });
};
