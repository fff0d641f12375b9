const createAppConfig = require('../babel.config');

module.exports = (api) => ({
  ...createAppConfig(api),
  plugins: [['react-native-unistyles/plugin', { root: '../src' }]],
});
