import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const RESOURCE_NAME = 'network_security_config';

const RESOURCE_XML = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

const withResourceFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      const xmlDirectory = path.join(resourceDirectory, 'xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RESOURCE_XML);
      return modConfig;
    },
  ]);

const withManifestAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** Home servers use plain HTTP or a private CA, and an Android release build rejects both by default. */
const withAndroidNetworkSecurity: ConfigPlugin = (config) => withManifestAttribute(withResourceFile(config));

export default withAndroidNetworkSecurity;
