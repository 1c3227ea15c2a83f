const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { applySharedOptions } = require('./metro.shared.config');

const config = applySharedOptions(getSentryExpoConfig(__dirname, { includeWebReplay: false }));

// By default the bundle gets both the ESM and the CommonJS build of @sentry/core.
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport || moduleName === '@sentry/core';
  return resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
