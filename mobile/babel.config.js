module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's imports so that a release bundle holds only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
