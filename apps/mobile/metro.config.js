const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the debug id that matches a bundle with its uploaded source map.
module.exports = getSentryExpoConfig(__dirname);
