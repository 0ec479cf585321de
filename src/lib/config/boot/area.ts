import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import type { Impact } from '../impact';
import { formatImageUrl, getImageVersion } from './imageFiles';
import { iosxeBootPlanner } from './iosxe';
import { nxosBootPlanner } from './nxos';
import type { BootConfig } from './schema';
import { listBootProblems } from './status';

function createImpact(
  severity: Impact['severity'],
  name: 'unset' | 'bundleMode' | 'stackMembers' | 'nextReload',
): Impact {
  return { severity, title: t(`boot.impact.${name}`), detail: t(`boot.impact.${name}Detail`) };
}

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
    if (systemImage === null) return [createImpact('danger', 'unset')];
    return [
      ...(context.isInstallMode && !systemImage.endsWith('.conf')
        ? [createImpact('danger', 'bundleMode')]
        : []),
      ...(context.command === 'boot system switch all' ? [createImpact('warning', 'stackMembers')] : []),
      createImpact('info', 'nextReload'),
    ];
  },

  readProblems: async (driver) => listBootProblems(await driver.getBootInfo()),
};
