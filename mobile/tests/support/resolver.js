const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro reads this field too. The sheet's CommonJS build cannot be compiled into worklets.
function selectSheetSource(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

// Both libraries need their resolver, and Jest takes one.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: selectSheetSource,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
