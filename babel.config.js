// Every screen test loads the app afresh. With lazy imports it loads only the modules that it uses.
const lazyImportOverride = {
  exclude: ['./test', /\.test\.tsx$/],
  presets: [['babel-preset-expo', { lazyImports: true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [['react-native-unistyles/plugin', { root: 'src' }]],
  overrides: api.env('test') ? [lazyImportOverride] : [],
});
