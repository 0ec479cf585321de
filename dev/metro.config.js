const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Development and the Chromium tests run modules in the form that production ships.
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.resolver.resolverMainFields = productionConfig.resolver.resolverMainFields;

module.exports = config;
