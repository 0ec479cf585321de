import type { IosxeConfigReader } from '../../../drivers/iosxe/IosxeConfigReader';
import { NATIVE_PATH } from '../../../drivers/iosxe/paths';
import { getMember } from '../../../drivers/replyValues';

/**
 * False when the switch reports no level. The configured level applies from the next reload, so a feature that is
 * already in use outranks it.
 */
export async function hasEssentialsLicence(reader: IosxeConfigReader): Promise<boolean> {
  return (
    getMember(await reader.readNode(`${NATIVE_PATH}/license/boot/level`), 'network-essentials') !== undefined
  );
}
