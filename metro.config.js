const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns a pattern that matches every file below directoryName. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

// An import of development or test code fails the phone build.
config.resolver.blockList = [
  config.resolver.blockList,
  ['dev', 'test', 'benchmark'].map(createDirectoryPattern),
].flat();

module.exports = config;
