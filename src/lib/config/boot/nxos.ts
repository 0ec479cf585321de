import { parseBootVariables } from '../../drivers/nxos/parsers/parseBootInfo';
import { FLASH_FILE_SYSTEM } from '../../drivers/nxos/parsers/parseFlashListing';
import type { BootImageSet } from '../../model/system';
import type { NxosPlanner } from '../ConfigArea';
import { planValue } from '../shared/nxos/planning';
import { formatImageUrl } from './imageFiles';
import type { BootConfig } from './schema';

export const nxosBootPlanner: NxosPlanner<BootConfig> = {
  async readConfig(reader) {
    const [bootText = ''] = await reader.readText(['show boot']);
    const needsKickstart = /kickstart variable/i.test(bootText) && !/nxos variable/i.test(bootText);
    return {
      variables: { images: parseBootVariables(bootText).configured },
      context: {
        fileSystem: FLASH_FILE_SYSTEM,
        command: needsKickstart ? 'boot system' : 'boot nxos',
        needsKickstart,
        isInstallMode: false,
        fallbackUrls: [],
        unmodelledLines: [],
      },
    };
  },

  planChange({ variables, context }, desiredConfig) {
    const planVariable = (command: string, fieldName: keyof BootImageSet) =>
      planValue(
        command,
        formatImageUrl(variables.images[fieldName], context.fileSystem),
        formatImageUrl(desiredConfig.variables.images[fieldName], context.fileSystem),
      );
    return [
      ...planVariable('boot kickstart', 'kickstartImage'),
      ...planVariable(context.command, 'systemImage'),
    ];
  },
};
