import { z } from 'zod';
import type { BootImageSet } from '../../model/system';
import { createOptionalSchema, createWordSchema } from '../../validation/fieldSchemas';

export interface BootConfig {
  variables: { images: BootImageSet };
  context: {
    /** `bootflash:` or `flash:`. */
    fileSystem: string;
    /** The command that names the system image. */
    command: 'boot nxos' | 'boot system' | 'boot system switch all';
    needsKickstart: boolean;
    isInstallMode: boolean;
    /** The URLs that the switch tries when the first image fails. */
    fallbackUrls: string[];
    /** Boot statements that one image name cannot represent, such as one per stack member. */
    unmodelledLines: string[];
  };
}

const MAX_FILE_NAME_LENGTH = 200;

export function createBootFormSchema({ context }: BootConfig) {
  const imageSchema = createWordSchema(MAX_FILE_NAME_LENGTH);
  return z.object({
    systemImage: imageSchema,
    kickstartImage: context.needsKickstart ? imageSchema : createOptionalSchema(imageSchema),
  });
}
