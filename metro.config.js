const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults in place of Expo's. Expo's import transform adds a getter for each
// export, which enlarges the bytecode; inline requires evaluate a module only when it is first used.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
