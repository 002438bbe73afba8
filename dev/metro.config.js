const {getDefaultConfig} = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// tsv is the Bible text; wasm is SQLite for the browser preview.
config.resolver.assetExts.push('tsv', 'wasm');
config.watchFolders = [path.resolve(__dirname, '..')];
// The emulators write logs and function bundles there.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.cache[\\/]/].flat();

module.exports = config;
