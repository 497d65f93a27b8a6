const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const babelConfig = require('./babel.config');

const defaultConfig = getDefaultConfig(__dirname);
const {assetExts, sourceExts} = defaultConfig.resolver;

module.exports = mergeConfig(defaultConfig, {
  // Metro's own cache key does not cover the Babel configuration.
  cacheVersion: JSON.stringify(babelConfig),
  transformer: {
    // SVG files are imported as components.
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    // Without `module`, @hookform/resolvers/zod resolves to its CommonJS build,
    // which adds a second copy of react-hook-form to the bundle.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});
