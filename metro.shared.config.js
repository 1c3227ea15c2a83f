/** Adds the options that the release and dev project roots share to the Metro `config`. */
function applySharedOptions(config) {
  config.resolver.assetExts.push('lottie');
  // With inline requires a module is evaluated on first use, so start-up skips unopened screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { applySharedOptions };
