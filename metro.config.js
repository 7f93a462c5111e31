const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Kysely's ES build has a computed dynamic import, which Metro rejects. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    moduleName === 'kysely' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
  transformer: {
    // A named import loads its module at first use instead of at start-up.
    getTransformOptions: async () => ({ transform: { inlineRequires: true } }),
  },
});
