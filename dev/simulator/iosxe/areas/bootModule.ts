import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import { includeSince, isReleaseAtLeast } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { formatImageVersion, getPackageSizes } from '../state/flashFiles';
import { listStackMembers } from '../state/stackMembers';

const INSTALL_MODE_IMAGE = 'flash:packages.conf';

function createInstallData({ definition }: DeviceState): JsonObject | undefined {
  const version = formatImageVersion(definition.osVersion);
  return includeSince(definition, '17.3', {
    'install-location-information': listStackMembers(definition).map(({ memberNumber }) => ({
      fru: 'fru-rp',
      slot: 0,
      bay: 0,
      chassis: memberNumber,
      'install-version-info': [
        {
          version: `${version}.0.770`,
          'version-extension': '1722470400',
          'is-default': false,
          current: 'install-version-state-provisioned-committed',
          'src-filename': `/mnt/sd3/user/cat9k_iosxe.${version}.SPA.bin`,
          'install-package-state-info': Object.keys(getPackageSizes(definition.osVersion)).map((name) => ({
            'package-type': 'install-pkg-pkg',
            'pkg-dir': '/mnt/sd3/user',
            'pkg-name': name,
            'package-state': 'install-state-committed',
          })),
          'commit-type': 'install-commit-user',
        },
      ],
      'oper-state': {
        'auto-abort-timer': { state: 'install-timer-state-inactive' },
        ...includeSince(definition, '17.5', { 'boot-mode': 'install-boot-mode-install' }),
      },
    })),
  });
}

export const bootModule: DeviceModule = {
  subtrees: {
    'boot/system/Cisco-IOS-XE-switch:switch/all': {
      children: {
        flash: { obsoleteSince: '17.15' },
        'boot-container': {
          since: '17.9',
          children: { 'boot-filename': { keys: ['filename'], isUserOrdered: true } },
        },
      },
    },
  },

  createInitialConfig(definition) {
    const all = isReleaseAtLeast(definition, '17.9')
      ? { 'boot-container': { 'boot-filename': [{ filename: INSTALL_MODE_IMAGE }] } }
      : { flash: INSTALL_MODE_IMAGE };
    return { boot: { system: { 'Cisco-IOS-XE-switch:switch': { all } } } };
  },

  operationalData: { 'Cisco-IOS-XE-install-oper:install-oper-data': createInstallData },
};
