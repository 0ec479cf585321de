import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

let projectCopy;

function readPlist(fileName) {
  return plist.parse(readFileSync(path.join(projectCopy, 'ios/Trunkline', fileName), 'utf8'));
}

function readAndroidXml(relativePath) {
  return XML.readXMLAsync({ path: path.join(projectCopy, 'android/app/src', relativePath) });
}

function runAutolinking(command, platform) {
  return JSON.parse(runExpoTool('expo-modules-autolinking', [command, '--platform', platform, '--json']));
}

/** Applies Gradle's manifest merge to the permissions of the app and of each linked npm package. */
async function listMergedPermissions() {
  const expoModules = runAutolinking('resolve', 'android').modules;
  const reactNativeModules = Object.values(runAutolinking('react-native-config', 'android').dependencies);
  const manifestPaths = [
    path.join(projectCopy, 'android/app'),
    ...expoModules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...reactNativeModules.map(({ platforms }) => platforms.android.sourceDir),
  ].map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'));

  const documents = await Promise.all(
    manifestPaths.filter(existsSync).map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  const declarations = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

// `expo prebuild` rewrites package.json, so it runs in a copy.
beforeAll(() => {
  projectCopy = mkdtempSync(path.join(tmpdir(), 'trunkline-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  runExpoTool('expo', ['prebuild', projectCopy, '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectCopy, { recursive: true }));

describe('the iOS project', () => {
  it('allows arbitrary loads without a key that would cancel them', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('explains Face ID and the local network, and asks for nothing else', () => {
    const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringMatching(/^Trunkline uses Face ID/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Trunkline connects directly/),
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['UserDefaults', 'FileTimestamp', 'SystemBootTime', 'DiskSpace'])(
    'gives a reason for the %s API',
    (category) => {
      expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.stringMatching(/^[0-9A-F]{4}\.1$/)]),
      });
    },
  );

  it('links both local modules', () => {
    const podNames = runAutolinking('resolve', 'apple').modules.flatMap(({ pods }) =>
      pods.map(({ podName }) => podName),
    );
    expect(podNames).toEqual(
      expect.arrayContaining(['SwitchTransport', 'TrunklineBackgroundTask', 'TrunklineStoreKit']),
    );
  });
});

describe('the Android project', () => {
  async function readApplicationAttributes() {
    return (await readAndroidXml('main/AndroidManifest.xml')).manifest.application[0].$;
  }

  async function readBaseConfig(sourceSet) {
    const resourcePath = (await readApplicationAttributes())['android:networkSecurityConfig'].replace(
      '@',
      '',
    );
    return (await readAndroidXml(`${sourceSet}/res/${resourcePath}.xml`))['network-security-config'][
      'base-config'
    ][0];
  }

  it('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('disables backups', async () => {
    expect((await readApplicationAttributes())['android:allowBackup']).toBe('false');
  });

  it('trusts system and user-installed certificate authorities', async () => {
    const { certificates } = (await readBaseConfig('main'))['trust-anchors'][0];
    expect(certificates.map(({ $ }) => $.src)).toEqual(['system', 'user']);
  });

  it('forbids cleartext traffic in a release build', async () => {
    expect((await readBaseConfig('main')).$.cleartextTrafficPermitted).toBe('false');
  });

  it('permits cleartext traffic in a debug build, for Metro', async () => {
    expect((await readBaseConfig('debug')).$.cleartextTrafficPermitted).toBe('true');
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = (await readAndroidXml('main/res/mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];
    expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']));
  });

  it('links the local modules', () => {
    const packageNames = runAutolinking('resolve', 'android').modules.map(({ packageName }) => packageName);
    expect(packageNames).toEqual(expect.arrayContaining(['background-task', 'switch-transport']));
  });
});
