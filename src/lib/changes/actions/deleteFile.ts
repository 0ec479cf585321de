import { getImageVersion } from '../../config/boot/imageFiles';
import { isSameRelease, parseRelease } from '../../drivers/iosxe/release';
import { t } from '../../i18n/i18n';
import type { BootImageSet, BootInfo } from '../../model/system';
import type { ChangeDefinition } from '../ChangeDefinition';
import { ChangeRefusedError } from '../ChangeRefusedError';
import type { RequestOfType } from '../ChangeRequest';
import { sendAction } from './sendAction';

/** Only a name with another version rules an image out. */
function mayBeRunningImage(fileName: string, { unconfirmedImageVersion }: BootInfo): boolean {
  if (unconfirmedImageVersion === null || !/\.bin$/i.test(fileName)) return false;
  const fileRelease = parseRelease(getImageVersion(fileName) ?? '');
  return fileRelease === null || isSameRelease(fileRelease, parseRelease(unconfirmedImageVersion));
}

/** Why the file must not be deleted, in the user's words, or null. */
export function findFileProtection(fileName: string, bootInfo: BootInfo): string | null {
  const { running, configured, nextReload, isInstallMode, activePackages } = bootInfo;
  const includesFile = ({ systemImage, kickstartImage }: BootImageSet) =>
    [systemImage, kickstartImage].includes(fileName);
  // Where the switch does not name what it runs, any file of that type could be in use.
  const mayBeActivePackage = isInstallMode && activePackages.length === 0 && fileName.endsWith('.pkg');

  if (fileName === 'packages.conf' || activePackages.includes(fileName))
    return t('changes.deleteFile.activePackage', { fileName });
  if (includesFile(running)) return t('changes.deleteFile.runningImage', { fileName });
  if (includesFile(configured) || includesFile(nextReload))
    return t('changes.deleteFile.nextImage', { fileName });
  return mayBeActivePackage || mayBeRunningImage(fileName, bootInfo)
    ? t('changes.deleteFile.possiblyInUse', { fileName })
    : null;
}

export const deleteFileAction: ChangeDefinition<RequestOfType<'deleteFile'>> = {
  type: 'deleteFile',
  needsCheckpoint: false,
  needsLiveState: false,

  async draftChange({ connection: { driver } }, request) {
    const { fileName } = request;
    const [bootInfo, { files }] = await Promise.all([driver.getBootInfo(), driver.getFlashListing()]);
    const protection = findFileProtection(fileName, bootInfo);
    if (protection) throw new ChangeRefusedError(protection);
    // An exact match also keeps wildcards and directories out of the command.
    if (!files.some(({ name, isDirectory }) => name === fileName && !isDirectory)) {
      throw new ChangeRefusedError(t('changes.deleteFile.missing', { fileName }), 'nothingToChange');
    }
    return {
      area: 'boot',
      title: t('configure.deleteTitle', { objectName: fileName }),
      objectName: fileName,
      isDestructive: true,
      scope: {},
      operations: await driver.planAction(request),
      assessImpact: () => [
        {
          severity: 'danger',
          title: t('changes.deleteFile.permanent'),
          detail: t('changes.deleteFile.permanentDetail'),
        },
      ],
    };
  },

  sendChange: ({ connection }, request) => sendAction(connection.driver, request),

  async verifyOutcome({ connection }, { fileName }) {
    const { files } = await connection.driver.getFlashListing();
    return files.some(({ name }) => name === fileName) ? 'unchanged' : 'matches';
  },
};
