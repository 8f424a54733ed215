const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly on the web; migrations are imported as text.
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');

// A module runs when it is first used, so that Home does not wait for the rest of the app.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

const CHART = '@wuba/react-native-echarts/svgChart';

config.resolver.resolveRequest = (context, name, platform) => {
  const resolve = (target) => context.resolveRequest(context, target, platform);
  // Chosen here, not by an inlined variable, because Metro caches those between exports.
  if (name === './local-service' && process.env.ABACUS_STORE === '1')
    return resolve('./store-service');
  // The chart's export map hides its web twin, and tslib's default entry breaks under Metro.
  if (name === CHART && platform === 'web')
    return resolve(resolve(name).filePath.replace(/\.js$/, '.web.js'));
  return resolve(name === 'tslib' ? 'tslib/tslib.es6.js' : name);
};

module.exports = config;
