const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Every way of bundling passes through here, so nobody has to build the content by hand.
execFileSync(process.execPath, ['scripts/buildContent.js'], { cwd: __dirname, stdio: 'inherit' });

const config = getDefaultConfig(__dirname);
// SQLite in the browser
config.resolver.assetExts.push('wasm');

module.exports = config;
