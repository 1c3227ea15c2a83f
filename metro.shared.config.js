const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the release and dev project roots share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('lottie');
  // With inline requires a module is evaluated on first use, so start-up skips unopened screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
