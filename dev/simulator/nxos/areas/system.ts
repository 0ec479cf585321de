import moment from 'moment';
import type { NxosModule } from '../engine/NxosModule';
import { formatTime, joinLines } from '../formatting';
import type { NxosState } from '../NxosState';
import { getHostname } from '../systemLog';
import { formatImageName } from './boot';
import { describeChassis, MEMORY_KILOBYTES } from './hardware';

function getVersion(state: NxosState) {
  const { osVersion, serial } = state.definition;
  const uptime = moment.duration(state.getCurrentTime() - state.bootedAt);
  const imagePath = `bootflash:///${formatImageName(osVersion)}`;
  return {
    header_str: 'Cisco Nexus Operating System (NX-OS) Software',
    bios_ver_str: '05.47',
    kickstart_ver_str: osVersion,
    nxos_ver_str: osVersion,
    kick_file_name: imagePath,
    nxos_file_name: imagePath,
    chassis_id: describeChassis(state.definition),
    memory: MEMORY_KILOBYTES,
    mem_type: 'kB',
    proc_board_id: serial,
    host_name: getHostname(state),
    kern_uptm_days: Math.floor(uptime.asDays()),
    kern_uptm_hrs: uptime.hours(),
    kern_uptm_mins: uptime.minutes(),
    kern_uptm_secs: uptime.seconds(),
    rr_ctime: formatTime(state.bootedAt, 'ddd MMM D HH:mm:ss YYYY'),
    rr_reason: 'Reset due to upgrade',
    rr_sys_ver: '10.2(6)',
    manufacturer: 'Cisco Systems, Inc.',
  };
}

function formatVersion(state: NxosState): string {
  const version = getVersion(state);
  return joinLines([
    version.header_str,
    '',
    'Software',
    `  BIOS: version ${version.bios_ver_str}`,
    `  NXOS: version ${version.nxos_ver_str}`,
    `  NXOS image file is: ${version.nxos_file_name}`,
    '',
    'Hardware',
    `  cisco ${version.chassis_id}`,
    `  Processor Board ID ${version.proc_board_id}`,
    '',
    `  Device name: ${version.host_name}`,
    `Kernel uptime is ${version.kern_uptm_days} day(s), ${version.kern_uptm_hrs} hour(s), ${version.kern_uptm_mins} minute(s), ${version.kern_uptm_secs} second(s)`,
  ]);
}

export const systemModule: NxosModule = {
  section: 'system',
  rules: [
    { mode: 'config', pattern: /^hostname (\S{1,63})$/, key: 'hostname' },
    { mode: 'config', pattern: /^line (console|vty)$/, subMode: 'line', section: 'boot', order: 10 },
  ],
  showCommands: [
    {
      pattern: /^show version$/,
      getJson: ({ state }) => getVersion(state),
      getText: ({ state }) => formatVersion(state),
    },
    {
      pattern: /^show hostname$/,
      getJson: ({ state }) => ({ hostname: getHostname(state) }),
      getText: ({ state }) => joinLines([getHostname(state)]),
    },
    {
      pattern: /^show logging last ([1-9]\d{0,3})$/,
      getText: ({ state, values: [lineCount] }) => joinLines(state.logLines.slice(-Number(lineCount))),
    },
  ],
  // No simulated command prompts, so the setting has nothing to change.
  execCommands: [{ pattern: /^(no )?terminal dont-ask$/, kind: 'action', execute: () => '' }],
  createInitialConfig: ({ name }) => [`hostname ${name}`, 'line console', 'line vty'],
};
