const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so cached modules are valid for only one value.
  cacheVersion: `server:${process.env.MILEPOST_SERVER_URL ?? ''}`,
  resolver: { blockList: [/[/\\]server[/\\]\.venv[/\\].*/] },
});
