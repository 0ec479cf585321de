import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const RESOURCE_NAME = 'network_security_config';

/** The resource overrides `usesCleartextTraffic`, with which the debug variants otherwise reach Metro. */
const SOURCE_SETS = [
  { name: 'main', isCleartextPermitted: false },
  { name: 'debug', isCleartextPermitted: true },
  { name: 'debugOptimized', isCleartextPermitted: true },
];

function formatNetworkSecurityConfig(isCleartextPermitted: boolean): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

const withResourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const { name, isCleartextPermitted } of SOURCE_SETS) {
        const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', name, 'res/xml');
        await mkdir(directory, { recursive: true });
        await writeFile(
          path.join(directory, `${RESOURCE_NAME}.xml`),
          formatNetworkSecurityConfig(isCleartextPermitted),
        );
      }
      return modConfig;
    },
  ]);

/** Strict mode must trust user-installed certificate authorities, because company CAs sign switches. */
const withAndroidNetworkSecurity: ConfigPlugin = (config) =>
  withAndroidManifest(withResourceFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });

export default withAndroidNetworkSecurity;
