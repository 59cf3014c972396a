const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const serveStatic = require('serve-handler');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Stands in for the video host, on the same port as the bundle.
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  request.url.startsWith('/videos/')
    ? serveStatic(request, response, { public: path.join(repositoryRoot, 'media') })
    : middleware(request, response, next);

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
