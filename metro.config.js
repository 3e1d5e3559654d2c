const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// They contain no app code, and the virtual environment alone has thousands of files to watch.
const IGNORED_DIRECTORIES = ['build', 'dev/.data', 'dist', 'server'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
