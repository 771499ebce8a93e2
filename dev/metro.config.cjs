const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// wasm: SQLite and the QR decoder on the web. geodata: tables that the app reads on demand.
config.resolver.assetExts.push('wasm', 'geodata');

module.exports = config;
