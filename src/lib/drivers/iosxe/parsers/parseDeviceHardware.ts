import type { DeviceAlarm, HardwareModule } from '../../../model/hardware';
import type { PlatformInfo, SavedState } from '../../../model/platform';
import { readRows, readString, requireObject, type ReplyObject } from '../../replyValues';
import { parseRelease, type IosxeRelease } from '../release';
import { readElapsedSeconds, readEnum, readTime } from './leafValues';

export interface DeviceHardware {
  platformInfo: PlatformInfo;
  release: IosxeRelease | null;
  /** Epoch milliseconds on the switch's clock. */
  currentTime: number | null;
  bootTime: number | null;
  savedState: SavedState;
  modules: HardwareModule[];
  alarms: DeviceAlarm[];
}

/** A stack repeats its first chassis as an `hw-type-emmc` entry. */
const BUILT_IN_TYPES: unknown[] = ['hw-type-cpu', 'hw-type-dram', 'hw-type-emmc', 'hw-type-flash'];

const ALARM_SEVERITIES: Record<string, DeviceAlarm['severity']> = {
  'alarm-severity-critical': 'critical',
  'alarm-severity-major': 'critical',
  'alarm-severity-minor': 'warning',
};

export function parseDeviceHardware(value: unknown): DeviceHardware {
  const hardware = requireObject(value, 'device-hardware');
  const systemData = requireObject(hardware['device-system-data'] ?? {}, 'device-system-data');
  const inventory = readRows(hardware['device-inventory'], 'device-inventory');
  const chassis = inventory.find((entry) => entry['hw-type'] === 'hw-type-chassis');
  const osVersion = parseVersionBanner(readString(systemData['software-version']) ?? '');

  return {
    platformInfo: {
      hostname: null,
      model: readString(chassis?.['part-number']),
      osVersion,
      serial: readString(chassis?.['serial-number']),
      uptimeSeconds: readElapsedSeconds(systemData['boot-time'], readTime(systemData['current-time'])),
      lastReloadReason: readString(systemData['last-reboot-reason']),
    },
    release: parseRelease(osVersion ?? ''),
    currentTime: readTime(systemData['current-time']),
    bootTime: readTime(systemData['boot-time']),
    savedState: parseSavedState(systemData['unsaved-config']),
    modules: inventory.filter((entry) => !BUILT_IN_TYPES.includes(entry['hw-type'])).flatMap(parseModule),
    alarms: readRows(hardware['device-alarm'], 'device-alarm').flatMap(parseAlarm),
  };
}

/** Removes zero padding, so `26.01.1` reads as in the release notes. */
function parseVersionBanner(banner: string): string | null {
  return /Version (\d+\.\d+\.\w+)/.exec(banner)?.[1]?.replace(/\b0+(?=\d)/g, '') ?? null;
}

function parseSavedState(isUnsaved: unknown): SavedState {
  // The leaf exists from 17.4.
  if (typeof isUnsaved !== 'boolean') return 'unknown';
  return isUnsaved ? 'unsaved' : 'saved';
}

function parseModule(entry: ReplyObject): HardwareModule[] {
  const description = readString(entry['hw-description']);
  const model = readString(entry['part-number']);
  const name = readString(entry['dev-name']) ?? description ?? model;
  return name ? [{ name, description, model, serial: readString(entry['serial-number']) }] : [];
}

function parseAlarm(alarm: ReplyObject): DeviceAlarm[] {
  const severity = readEnum(alarm['alarm-category'], ALARM_SEVERITIES);
  const description = readString(alarm['alarm-description']) ?? readString(alarm['alarm-name']);
  return severity && description ? [{ severity, description }] : [];
}
