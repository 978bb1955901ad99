const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Given the runtime's version, Babel imports its helpers instead of copying them into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
};
