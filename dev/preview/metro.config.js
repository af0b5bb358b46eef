const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '../..');

const config = getDefaultConfig(__dirname);
config.watchFolders = [__dirname, repositoryRoot];
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.venv|\.mypy_cache)[\\/]/].flat();
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// Its worker is requested at /node_modules/..., which is under watchFolders[1], not this project.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url.replace(/^\/node_modules\//, '/[metro-watchFolders]/1/node_modules/'));

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
