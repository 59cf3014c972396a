const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Evaluates each module at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would shrink every rem-based size on the phone.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
