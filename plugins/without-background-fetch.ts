import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` mode. The app's task uses `processing`, and App Review rejects unused modes. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = modConfig.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
