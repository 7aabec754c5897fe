const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration for the production project or for the project in dev/. */
const createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // A new screenshot would otherwise refresh the page that is being captured.
  config.resolver.blockList = [config.resolver.blockList, /[\\/]screenshots[\\/].*\.png$/].flat();
  config.resolver.assetExts.push('wasm');
  // Inline requires defer each data table until the first call that reads it.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, { input: path.join(__dirname, 'global.css'), inlineRem: 16 });
};

module.exports = { createMetroConfig };
