const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Builds the Metro configuration of the Expo project in `projectRoot`: the repository root or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // expo-sqlite loads SQLite as a WebAssembly asset in the browser.
  config.resolver.assetExts.push('wasm');
  // Expo inlines EXPO_PUBLIC_ variables into cached modules, so a changed value must invalidate the cache.
  config.cacheVersion = Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
    .join();
  // NativeWind puts this path in the cache key. As a package path, it lets all checkouts share one cache.
  config.transformerPath = path.relative(path.join(REPOSITORY_ROOT, 'node_modules'), config.transformerPath);

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
