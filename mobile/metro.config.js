const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Paper requires this 1.3 MB font as an optional dependency. The app gives Paper Ionicons instead.
config.resolver.blockList = [
  config.resolver.blockList,
  /vector-icons[\\/]MaterialCommunityIcons\.js$/,
].flat();

module.exports = config;
