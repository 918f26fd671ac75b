const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Sentry's wrapper adds the debug ids that match a bundle to its source map,
// and omits Sentry's browser-only packages.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {
  optionsFile: false,
});
