const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves the barcode decoder itself.
config.resolver.assetExts.push('wasm');

module.exports = config;
