const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/**
 * The Metro config of a dev entry, which is an Expo project of its own around the root's app.
 * @param {string} projectRoot
 */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // The dev server stores uploads there, and each would look like an edit to refresh for.
  config.resolver.blockList = [config.resolver.blockList, /[/\\]\.data[/\\]/].flat();
  config.resolver.assetExts.push('mvt');
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.cjs'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
