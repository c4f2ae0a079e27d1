const fs = require('node:fs');
const path = require('node:path');
const appConfig = require('../metro.config');

const PAGE_PATH = path.join(__dirname, 'index.html');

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
    // The icon package requires expo-font optionally, and that package's web build does not bundle.
    blockList: [appConfig.resolver.blockList, /node_modules[\\/]expo-font[\\/]/].flat(),
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  server: { ...appConfig.server, enhanceMiddleware: servePage },
};
