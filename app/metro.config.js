const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = path.resolve(__dirname, '..');
const defaults = getDefaultConfig(__dirname);

/** A hoisted library's image is asked for as `/assets/../node_modules/…`, which phones shorten. */
function rewriteRequestUrl(url) {
  const [, file, query = ''] =
    /^(?:\/assets\/\.\.)?\/(node_modules\/[^?]+\.png)(?:\?(.*))?$/.exec(url) ??
    [];
  return file
    ? `/assets/?unstable_path=${encodeURIComponent(`../${file}`)}&${query}`
    : defaults.server.rewriteRequestUrl(url);
}

module.exports = mergeConfig(defaults, {
  watchFolders: [path.join(root, 'node_modules'), path.join(root, 'contract')],
  server: { rewriteRequestUrl },
});
