const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies to the repository root and links the common workspace there.
  watchFolders: [path.resolve(__dirname, '../node_modules'), path.resolve(__dirname, '../common')],
});
