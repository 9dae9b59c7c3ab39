const { getDefaultConfig } = require('expo/metro-config');
const buildAssets = require('./scripts/buildAssets.cjs');

buildAssets();

const config = getDefaultConfig(__dirname);
// SQLite in the browser
config.resolver.assetExts.push('wasm');
// A module is evaluated when it is first used, so Home does not wait for the other screens' code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
