import { refuseIf } from '../engine/cliError';
import { getValue, type ConfigNode } from '../engine/configTree';
import type { NxosModule } from '../engine/NxosModule';
import { formatTime, joinLines } from '../formatting';
import type { NxosState } from '../NxosState';

const FLASH_BYTES = 116_586_344_448;
const DAY_MS = 86_400_000;

export function formatImageName(osVersion: string): string {
  const dottedVersion = osVersion.replace(/[()]/g, '.').replace(/\.$/, '');
  return parseInt(osVersion, 10) >= 10 ? `nxos64-cs.${dottedVersion}.M.bin` : `nxos.${dottedVersion}.bin`;
}

function listFiles({ definition, deletedFileNames }: NxosState) {
  return [
    { name: '.rpmstore/', sizeBytes: 4096, daysBeforeBoot: 410 },
    { name: 'before-upgrade.cfg', sizeBytes: 14_872, daysBeforeBoot: 1 },
    { name: formatImageName('10.2(6)'), sizeBytes: 1_943_380_992, daysBeforeBoot: 380 },
    { name: formatImageName(definition.osVersion), sizeBytes: 2_049_572_864, daysBeforeBoot: 2 },
    { name: formatImageName('10.4(4)'), sizeBytes: 2_497_118_720, daysBeforeBoot: 1 },
    { name: 'scripts/', sizeBytes: 4096, daysBeforeBoot: 410 },
  ].filter(({ name }) => !deletedFileNames.has(name));
}

function hasFile(state: NxosState, fileName: string): boolean {
  return listFiles(state).some(({ name }) => name === fileName);
}

function formatDirectory(state: NxosState): string {
  const files = listFiles(state);
  const usedBytes = files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  return joinLines([
    ...files.map(({ name, sizeBytes, daysBeforeBoot }) => {
      const modifiedAt = formatTime(state.bootedAt - daysBeforeBoot * DAY_MS, 'MMM DD HH:mm:ss YYYY');
      return `${String(sizeBytes).padStart(11)}    ${modifiedAt}  ${name}`;
    }),
    '',
    'Usage for bootflash://sup-local',
    `${String(usedBytes).padStart(12)} bytes used`,
    `${FLASH_BYTES - usedBytes} bytes free`,
    `${FLASH_BYTES} bytes total`,
  ]);
}

function formatBootVariables(heading: string, config: ConfigNode): string {
  const imagePath = getValue(config, 'boot nxos');
  return joinLines([
    heading,
    'sup-1',
    imagePath ? `NXOS variable = ${imagePath}` : 'NXOS variable not set',
    'Boot POAP Disabled',
    '',
  ]);
}

export const bootModule: NxosModule = {
  section: 'boot',
  rules: [
    {
      mode: 'config',
      pattern: /^boot nxos bootflash:\/*(\S+)$/,
      key: 'boot nxos',
      validate({ state, isNegated, values: [fileName] }) {
        if (isNegated) return;
        refuseIf(!hasFile(state, fileName), 'Failed to set the boot variable: image not found (0x40450008)');
        refuseIf(!fileName.endsWith('.bin'), 'Failed to set the boot variable: Image verification failed');
      },
      normalize: ({ values: [fileName] }) => `boot nxos bootflash:/${fileName}`,
    },
  ],
  showCommands: [
    {
      pattern: /^show boot$/,
      requiresAdmin: true,
      getText: ({ state }) =>
        formatBootVariables('Current Boot Variables:', state.config) +
        formatBootVariables('Boot Variables on next reload:', state.startupConfig),
    },
    { pattern: /^dir(?: bootflash:\/*)?$/, getText: ({ state }) => formatDirectory(state) },
  ],
  execCommands: [
    {
      pattern: /^delete bootflash:\/*(\S+) no-prompt$/,
      kind: 'action',
      execute({ state, values: [fileName] }) {
        refuseIf(!hasFile(state, fileName), 'No such file or directory');
        refuseIf(
          fileName === formatImageName(state.definition.osVersion),
          'Deleting the booted image is not allowed',
        );
        state.deletedFileNames.add(fileName);
        return '';
      },
    },
  ],
  createInitialConfig: ({ osVersion }) => [`boot nxos bootflash:/${formatImageName(osVersion)}`],
};
