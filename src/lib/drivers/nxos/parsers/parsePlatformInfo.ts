import type { Inventory } from '../../../model/hardware';
import type { PlatformInfo } from '../../../model/platform';
import { createShapeError, readNumber, readString, requireObject, type ReplyObject } from '../../replyValues';

const UPTIME_FIELD_SECONDS = {
  kern_uptm_days: 86_400,
  kern_uptm_hrs: 3600,
  kern_uptm_mins: 60,
  kern_uptm_secs: 1,
};

function readUptimeSeconds(version: ReplyObject): number | null {
  let uptimeSeconds = 0;
  for (const [fieldName, unitSeconds] of Object.entries(UPTIME_FIELD_SECONDS)) {
    const count = readNumber(version[fieldName]);
    if (count === null) return null;
    uptimeSeconds += count * unitSeconds;
  }
  return uptimeSeconds;
}

/** Parses `show version`. The inventory takes precedence, because `proc_board_id` is a modular switch's supervisor. */
export function parsePlatformInfo(body: unknown, inventory: Inventory | null = null): PlatformInfo {
  const version = requireObject(body, 'The show version body');
  // `rr_sys_ver` is the version before the last reload.
  const osVersion =
    readString(version.nxos_ver_str) ??
    readString(version.sys_ver_str) ??
    readString(version.kickstart_ver_str);
  const chassisName = readString(version.chassis_id);
  if (!osVersion && !chassisName) throw createShapeError('A version string or chassis_id', 'present');
  const chassis = inventory?.modules.find(({ name }) => name.toLowerCase() === 'chassis');
  return {
    hostname: readString(version.host_name),
    model: chassis?.model ?? chassisName,
    osVersion,
    serial: chassis?.serial ?? readString(version.proc_board_id),
    uptimeSeconds: readUptimeSeconds(version),
    lastReloadReason: readString(version.rr_reason),
  };
}
