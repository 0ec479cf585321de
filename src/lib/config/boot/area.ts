import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import { createImpact } from '../shared/findings';
import { formatImageUrl, getImageVersion } from './imageFiles';
import { iosxeBootPlanner } from './iosxe';
import { nxosBootPlanner } from './nxos';
import type { BootConfig } from './schema';
import { listBootProblems } from './status';

export const bootArea: ConfigArea<BootConfig> = {
  id: 'boot',
  nxos: nxosBootPlanner,
  iosxe: iosxeBootPlanner,

  formatConfig({ variables: { images }, context: { command, fileSystem } }) {
    return [
      ...(images.kickstartImage
        ? [`boot kickstart ${formatImageUrl(images.kickstartImage, fileSystem)}`]
        : []),
      ...(images.systemImage ? [`${command} ${formatImageUrl(images.systemImage, fileSystem)}`] : []),
    ];
  },

  describeChange(_currentConfig, { variables }) {
    return {
      title: t('boot.changeImage'),
      objectName: t('boot.objectName'),
      isDestructive: variables.images.systemImage === null,
      scope: {},
    };
  },

  findRefusal({ context }, { variables: { images } }) {
    if (context.unmodelledLines.length > 0) return t('boot.refusal.unmodelled');
    const systemVersion = getImageVersion(images.systemImage);
    const kickstartVersion = getImageVersion(images.kickstartImage);
    return systemVersion && kickstartVersion && systemVersion !== kickstartVersion
      ? t('boot.refusal.versionMismatch', { systemVersion, kickstartVersion })
      : null;
  },

  assessImpact({ context }, { variables }) {
    const { systemImage } = variables.images;
    if (systemImage === null) return [createImpact('danger', 'boot.impact.unset')];
    return [
      ...(context.isInstallMode && !systemImage.endsWith('.conf')
        ? [createImpact('danger', 'boot.impact.bundleMode')]
        : []),
      ...(context.command === 'boot system switch all'
        ? [createImpact('warning', 'boot.impact.stackMembers')]
        : []),
      createImpact('info', 'boot.impact.nextReload'),
    ];
  },

  readProblems: async (driver) => listBootProblems(await driver.getBootInfo()),
};
