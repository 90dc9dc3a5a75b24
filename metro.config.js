const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const NON_SOURCE_DIRECTORIES = ['server', 'dev/data', 'build', 'test-results', 'screenshots'];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory);
  return new RegExp(`^${absolutePath.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}([\\\\/]|$)`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  config.resolver.blockList,
  NON_SOURCE_DIRECTORIES.map(createDirectoryPattern),
].flat();

module.exports = config;
