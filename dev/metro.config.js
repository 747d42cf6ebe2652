const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// dev/ is its own Expo project, which uses the source and the node_modules of the repository root.
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

module.exports = config;
