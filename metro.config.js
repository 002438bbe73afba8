const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The Bible text ships as an asset, outside the JavaScript bundle.
config.resolver.assetExts.push('tsv');

module.exports = config;
