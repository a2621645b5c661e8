// Jest takes one resolver, and both React Native and Worklets document their own.
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
};
