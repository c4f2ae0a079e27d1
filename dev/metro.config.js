const fs = require('node:fs');
const path = require('node:path');
const escapeRegExp = require('escape-string-regexp');
const appConfig = require('../metro.config');

const PAGE_PATH = path.join(__dirname, 'index.html');

const BLOCKED_DIRECTORIES = [
  // The icon package requires expo-font optionally, and that package's web build does not bundle.
  'node_modules/expo-font',
  // The checks recreate these, and Metro's watcher throws if a directory disappears as it is added.
  'build',
  'test-results',
].map(directory => new RegExp(`^${escapeRegExp(path.join(__dirname, '..', directory, path.sep))}`));

function servePage(metroMiddleware) {
  return (request, response, next) => {
    if (request.url.split('?')[0] !== '/') {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(fs.readFileSync(PAGE_PATH));
  };
}

module.exports = {
  ...appConfig,
  resolver: {
    ...appConfig.resolver,
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    blockList: [appConfig.resolver.blockList, BLOCKED_DIRECTORIES].flat(),
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  server: { ...appConfig.server, enhanceMiddleware: servePage },
};
