const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The URL is inlined during transformation, so a cached module could carry an earlier build's.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

// Evaluates each module on first use, which shortens the cold start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
