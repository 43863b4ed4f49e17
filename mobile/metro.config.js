const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A web bundle has the app config compiled in, and Metro's cache cannot see it change.
config.cacheVersion = [process.env.API_URL, process.env.BUGSNAG_KEY].join();

// On the web, a module runs when it is first used and not before the first screen.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web',
  },
});

module.exports = config;
