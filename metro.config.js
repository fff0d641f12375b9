const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { withMessageAssets } = tsx.require('./scripts/with-message-assets.ts', __filename);

module.exports = withMessageAssets(getDefaultConfig(__dirname));
