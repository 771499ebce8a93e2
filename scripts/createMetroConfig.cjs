const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the production and development entry points share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // wasm: SQLite and the QR decoder on the web. geodata: tables that the app reads on demand.
  config.resolver.assetExts.push('wasm', 'geodata');
  // Inline requires evaluate a module at its first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
