// Every screen test loads the app afresh. With lazy imports it loads only the modules that it uses.
const lazyImportOverride = {
  exclude: ['./test', /\.test\.tsx$/],
  presets: [['babel-preset-expo', { lazyImports: true }]],
};

// Metro's module transform defines a getter for every export, where Babel's assigns it, which takes less bytecode.
// The app's own code keeps Metro's transform, because Expo requires it for the React Compiler.
const libraryOverride = {
  include: (filePath) => filePath?.includes('node_modules'),
  presets: [['babel-preset-expo', { native: { disableImportExportTransform: false } }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [['react-native-unistyles/plugin', { root: 'src' }]],
  overrides: [api.env('test') ? lazyImportOverride : libraryOverride],
});
