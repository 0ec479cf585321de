import { getMember, readRows, readString, requireObject } from '../../replyValues';
import { readEnum, requireString } from './leafValues';

export interface InstallState {
  /** null before 17.5. */
  isInstallMode: boolean | null;
  versions: { version: string; isActive: boolean; sourceImage: string | null; packageNames: string[] }[];
}

const INSTALL_MODES = { 'install-boot-mode-install': true, 'install-boot-mode-bundle': false };

/** Where `boot system` is stored, by chassis and release, newest node first. */
const BOOT_IMAGE_PATHS = [
  ['Cisco-IOS-XE-switch:switch', 'all', 'boot-container', 'boot-filename', 'filename'],
  ['Cisco-IOS-XE-switch:switch', 'all', 'flash'],
  ['Cisco-IOS-XE-switch:switch', 'all', 'flash-1'],
  ['Cisco-IOS-XE-switch:switch', 'switch-number', 'boot-container', 'boot-filename', 'filename'],
  ['Cisco-IOS-XE-switch:switch', 'switch-number', 'flash-path'],
  ['bootfile', 'filename-list-ordered-by-user', 'filename'],
  ['bootfile', 'filename-list', 'filename'],
  ['flash', 'flash-list-ordered-by-user', 'flash-leaf'],
  ['flash', 'flash-list', 'flash-leaf'],
];

/** Reads the first location, because every member of a stack runs the same packages. */
export function parseInstallState(locations: unknown): InstallState {
  const [location] = readRows(locations, 'install-location-information');
  return {
    isInstallMode: readEnum(getMember(location, 'oper-state', 'boot-mode'), INSTALL_MODES),
    versions: readRows(location?.['install-version-info'], 'install-version-info').map((row) => ({
      version: requireString(row.version, 'install-version-info/version'),
      isActive: readString(row.current)?.startsWith('install-version-state-provisioned') ?? false,
      sourceImage: readString(row['src-filename'])?.replace(/^.*[/:]/, '') || null,
      packageNames: readRows(row['install-package-state-info'], 'install-package-state-info')
        .map((entry) => requireString(entry['pkg-name'], 'install-package-state-info/pkg-name'))
        // The list also names the image that the packages were extracted from, which is not in use.
        .filter((name) => !name.endsWith('.bin') || /smu/i.test(name)),
    })),
  };
}

/** The first image of `boot system` in the running configuration. */
export function parseConfiguredImage(value: unknown): string | null {
  const bootConfig = requireObject(value ?? {}, 'boot/system');
  const images = BOOT_IMAGE_PATHS.map((nodeNames) =>
    nodeNames.reduce<unknown>((parent, name) => getMember([parent].flat()[0], name), bootConfig),
  );
  return images.map(readImageName).find((name) => name !== null) ?? null;
}

/** The first image of the ROM monitor's BOOT variable, which the next reload uses. */
export function parseNextReloadImage(entityList: unknown): string | null {
  const entities = readRows(entityList, 'entity-information');
  const activeEntities = entities.filter((entity) => entity['high-availability-state'] === 'ha-role-active');
  const bootVariable = [...activeEntities, ...entities]
    .flatMap((entity) => readRows(entity['rommon-entry'], 'rommon-entry'))
    .find((variable) => variable['var-name'] === 'BOOT');
  return readImageName(bootVariable?.['var-value']);
}

/** `flash:/a.bin,12;flash:b.bin;` becomes `a.bin`. An image on another file system keeps its prefix. */
function readImageName(value: unknown): string | null {
  return (
    readString(value)
      ?.split(/[;,]/)[0]
      ?.replace(/^((boot)?flash:)?\/?/, '') || null
  );
}
