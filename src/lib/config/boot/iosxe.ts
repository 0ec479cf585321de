import { parseConfiguredImage, parseInstallState } from '../../drivers/iosxe/parsers/parseBoot';
import { parseFlashPartition } from '../../drivers/iosxe/parsers/parseFlash';
import { BOOT_CONFIG_PATH, getInstallStatePath, PARTITIONS_PATH } from '../../drivers/iosxe/readPaths';
import { getMember, readRows, readStrings, requireObject } from '../../drivers/replyValues';
import type { IosxePlanner } from '../ConfigArea';
import { planPut } from '../shared/iosxe/planning';
import { formatNativeLines } from '../shared/unmodelledOptions';
import { formatImageUrl } from './imageFiles';
import type { BootConfig } from './schema';

const STACK_CONTAINER = 'Cisco-IOS-XE-switch:switch';
const STACK_LIST = { containerNames: [STACK_CONTAINER, 'all', 'boot-container'], listName: 'boot-filename' };
const CHASSIS_LIST = { containerNames: ['bootfile'], listName: 'filename-list-ordered-by-user' };

/** One statement can name several images, separated by semicolons. */
function readImageUrls(bootNode: unknown, { containerNames, listName }: typeof STACK_LIST): string[] {
  return readRows(getMember(bootNode, ...containerNames, listName), listName)
    .flatMap(({ filename }) => readStrings(filename))
    .flatMap((urls) => urls.split(';').filter(Boolean));
}

export const iosxeBootPlanner: IosxePlanner<BootConfig> = {
  async readConfig(reader) {
    const release = await reader.getRelease();
    const [bootNode, partitions, installLocations] = await Promise.all([
      reader.readNode(BOOT_CONFIG_PATH),
      reader.readNode(PARTITIONS_PATH),
      reader.readNode(getInstallStatePath(release)),
    ]);
    const { fileSystem } = parseFlashPartition(partitions);
    const systemImage = parseConfiguredImage(bootNode);
    // Without a boot statement the file system decides: only stackable switches call it `flash:`.
    const isStack = systemImage
      ? getMember(bootNode, STACK_CONTAINER) !== undefined
      : fileSystem === 'flash:';
    const imageUrls = readImageUrls(bootNode, isStack ? STACK_LIST : CHASSIS_LIST);
    const isModelled = imageUrls.length > 0 && !getMember(bootNode, STACK_CONTAINER, 'switch-number');
    return {
      variables: { images: { systemImage, kickstartImage: null } },
      context: {
        fileSystem,
        command: isStack ? 'boot system switch all' : 'boot system',
        needsKickstart: false,
        isInstallMode: parseInstallState(installLocations).isInstallMode ?? systemImage === 'packages.conf',
        fallbackUrls: imageUrls.slice(1),
        unmodelledLines: isModelled ? [] : formatNativeLines(requireObject(bootNode ?? {}, 'boot/system')),
      },
    };
  },

  planChange({ variables, context }, desiredConfig) {
    const { systemImage } = desiredConfig.variables.images;
    if (systemImage === variables.images.systemImage) return [];
    const { containerNames, listName } = context.command === 'boot system' ? CHASSIS_LIST : STACK_LIST;
    const path = [BOOT_CONFIG_PATH, ...containerNames].join('/');
    const imageUrl = formatImageUrl(systemImage, context.fileSystem);
    if (!imageUrl) return [{ method: 'DELETE', path }];
    const entries = [...new Set([imageUrl, ...context.fallbackUrls])].map((filename) => ({ filename }));
    return [planPut(path, { [listName]: entries })];
  },
};
