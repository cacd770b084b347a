const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro settings that the production and dev project roots share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('tflite');
  // Inline requires evaluate a module at its first use, which keeps other screens out of launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
