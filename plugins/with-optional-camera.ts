import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Google Play infers both features from the CAMERA permission, and would hide the app from devices that lack them. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !CAMERA_FEATURES.includes(feature.$['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...CAMERA_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } })),
    ];
    return modConfig;
  });

export default withOptionalCamera;
