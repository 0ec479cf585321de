import type { Environment } from '../../model/hardware';
import type { Overview } from '../../model/overview';
import { captureReadResult } from '../../model/readResult';
import { hasErrorKind } from '../../model/switchError';
import type { BootImageSet, BootInfo, LogBuffer } from '../../model/system';
import type { SwitchReads } from '../SwitchDriver';
import { CHECKPOINT_SUFFIX } from './createFlashReader';
import type { RestconfClient } from './createRestconfClient';
import type { DriverContext } from './DriverContext';
import { formatConfigOutline } from './parsers/formatConfigOutline';
import { parseConfiguredImage, parseInstallState, parseNextReloadImage } from './parsers/parseBoot';
import { parseComponents } from './parsers/parseComponents';
import type { DeviceHardware } from './parsers/parseDeviceHardware';
import { parseEnvironment } from './parsers/parseEnvironment';
import { parseInterfaces } from './parsers/parseInterfaces';
import { parseLogs } from './parsers/parseLogs';
import { parseCpuPercent, parseMemory, parseProcesses } from './parsers/parseResources';
import { parseStackMembers } from './parsers/parseStackMembers';
import { NATIVE_PATH } from './paths';
import * as paths from './readPaths';
import { isReleaseAtLeast, isSameRelease, parseRelease } from './release';

/** Another `.cfg` file may be a fragment or a bootstrap configuration, and its content cannot be previewed. */
const CHECKPOINT_FILE_PATTERN = /^(app|manual)-\d{8}-\d{6}\.cfg$/;
const LOGS_WITHOUT_SNMP: LogBuffer = { entries: [], missingSetting: 'snmp' };

export function createSystemReads(context: DriverContext) {
  const { client, system, flash } = context;
  return {
    getOverview: () => readOverview(context),
    getLogs: () => readLogs(context),
    getBootInfo: () => readBootInfo(context),
    getFlashListing: flash.readListing,
    getProcesses: async () => parseProcesses(await client.readNode(paths.PROCESSES_PATH)),
    getRunningConfig: async () => formatConfigOutline(await client.readNode(NATIVE_PATH)),

    async getSavedState() {
      try {
        return (await system.readHardware()).savedState;
      } catch (error) {
        if (hasErrorKind(error, 'privilege')) return 'unknown';
        throw error;
      }
    },

    async getInventory() {
      const [{ modules }, stackNodes] = await Promise.all([
        system.readHardware(),
        client.readNode(paths.STACK_PATH),
      ]);
      return { modules, stackMembers: parseStackMembers(stackNodes) };
    },

    async getCheckpoints() {
      const { files } = await flash.readListing();
      // A copy to a full flash can leave an empty file, which must not be offered for a rollback.
      return files
        .filter(
          ({ name, isDirectory, sizeBytes }) =>
            !isDirectory && sizeBytes !== 0 && CHECKPOINT_FILE_PATTERN.test(name),
        )
        .map(({ name, modifiedAt }) => ({
          name: name.slice(0, -CHECKPOINT_SUFFIX.length),
          createdAt: modifiedAt,
          createdBy: null,
          isSystem: false,
        }));
    },
  } satisfies Partial<SwitchReads>;
}

async function readOverview({ client, system, getCurrentTime }: DriverContext): Promise<Overview> {
  // The first request is sent alone: it proves the login and gives the release that selects the other paths.
  const hardwareResult = await captureReadResult(system.readHardware);
  const hardware = hardwareResult.data;
  const [interfaces, resources, environment] = await Promise.all([
    captureReadResult(async () => {
      const rows = await client.readNode(paths.getInterfacesPath(hardware?.release ?? null));
      return parseInterfaces(rows, hardware?.currentTime ?? null);
    }),
    captureReadResult(async () => {
      const [cpu, memory] = await Promise.all([
        client.readNode(paths.CPU_PATH),
        client.readNode(paths.MEMORY_PATH),
      ]);
      return { cpuPercent: parseCpuPercent(cpu), ...parseMemory(memory) };
    }),
    captureReadResult(() => readEnvironment(client, hardware)),
  ]);

  return {
    capturedAt: getCurrentTime(),
    platformInfo: hardwareResult.error
      ? hardwareResult
      : { data: hardwareResult.data.platformInfo, error: null },
    interfaces,
    resources,
    environment,
    deviceAlarms: hardware?.alarms ?? [],
    savedState: hardware?.savedState ?? 'unknown',
  };
}

async function readEnvironment(
  client: RestconfClient,
  hardware: DeviceHardware | null,
): Promise<Environment> {
  const environment = parseEnvironment(await client.readNode(paths.SENSORS_PATH), hardware?.modules ?? []);
  if (environment.fans.length + environment.powerSupplies.length > 0) return environment;
  // Without this extra request, a failed supply in a Catalyst 9400, 9500 or 9600 would raise no alarm.
  const components = await client.readNode(paths.getComponentsPath(hardware?.release ?? null));
  return { ...environment, ...parseComponents(components) };
}

async function readLogs({ client, system }: DriverContext): Promise<LogBuffer> {
  // A MIB read hangs without an SNMP agent, so the configuration is checked first.
  const [snmpConfig, clock] = await Promise.all([client.readNode(paths.SNMP_CONFIG_PATH), system.getClock()]);
  if (snmpConfig === null) return LOGS_WITHOUT_SNMP;
  try {
    const mib = await client.readNode(paths.SYSLOG_PATH, { isTimeoutExpected: true });
    return mib === null ? LOGS_WITHOUT_SNMP : parseLogs(mib, clock);
  } catch (error) {
    // The switch has just answered, so it is the agent that does not.
    if (hasErrorKind(error, 'timeout')) return LOGS_WITHOUT_SNMP;
    throw error;
  }
}

async function readBootInfo({ client, system }: DriverContext): Promise<BootInfo> {
  const release = await system.getRelease();
  const [bootConfig, installLocations, entities] = await Promise.all([
    client.readNode(paths.BOOT_CONFIG_PATH),
    isReleaseAtLeast(release, 17, 3) ? client.readNode(paths.getInstallStatePath(release)) : null,
    isReleaseAtLeast(release, 17, 14) ? client.readNode(paths.ENTITIES_PATH) : null,
  ]);
  const configuredImage = parseConfiguredImage(bootConfig);
  // Without the ROM monitor's variable (before 17.14, and on the 9400) the configured image is the best evidence.
  const nextReloadImage = parseNextReloadImage(entities) ?? configuredImage;
  const installState = parseInstallState(installLocations);
  const isInstallMode = installState.isInstallMode ?? nextReloadImage?.endsWith('.conf') ?? false;
  const activeVersions = installState.versions.filter(({ isActive }) => isActive);
  const runningVersion = installState.versions.find(({ version }) =>
    isSameRelease(release, parseRelease(version)),
  );

  return {
    running: createImageSet(isInstallMode ? 'packages.conf' : (runningVersion?.sourceImage ?? null)),
    configured: createImageSet(configuredImage),
    nextReload: createImageSet(nextReloadImage),
    isInstallMode,
    activePackages: activeVersions.flatMap(({ packageNames }) => packageNames),
    // `src-filename` is where a version was installed from, and a boot variable can change after the boot.
    unconfirmedImageVersion: installState.isInstallMode
      ? null
      : `${release.major}.${release.minor}.${release.patch}`,
  };
}

function createImageSet(systemImage: string | null): BootImageSet {
  return { systemImage, kickstartImage: null };
}
