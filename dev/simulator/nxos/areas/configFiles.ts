import { formatContextDiff } from '../engine/compareConfigs';
import { cloneNode } from '../engine/configTree';
import { requireInterfaceNode } from '../engine/interfaceNodes';
import type { NxosModule } from '../engine/NxosModule';
import { renderConfig, renderNode } from '../engine/renderConfig';
import { formatTime, joinLines } from '../formatting';
import type { NxosState } from '../NxosState';

function formatHeader(state: NxosState, command: string): string {
  return joinLines([
    '',
    `!Command: ${command}`,
    `!Time: ${formatTime(state.getCurrentTime(), 'ddd MMM D HH:mm:ss YYYY')}`,
    '',
    `version ${state.definition.osVersion} Bios:version 05.47`,
  ]);
}

function saveConfig(state: NxosState): string {
  const progressLines = [1, 50, 100].map(
    (percent) => `[${'#'.repeat(Math.ceil(percent * 0.4)).padEnd(40)}] ${String(percent).padStart(3)}%`,
  );
  // A switch reports a failed save inside a successful reply.
  if (state.faults.failSave)
    return joinLines([...progressLines.slice(0, 2), 'Configuration update aborted: request was aborted']);
  state.startupConfig = cloneNode(state.config);
  return joinLines([
    ...progressLines,
    'Copy complete, now saving to disk (please wait)...',
    'Copy complete.',
  ]);
}

export const configFilesModule: NxosModule = {
  showCommands: [
    {
      pattern: /^show running-config$/,
      requiresAdmin: true,
      getText: ({ state }) => formatHeader(state, 'show running-config') + renderConfig(state.config),
    },
    {
      pattern: /^show startup-config$/,
      requiresAdmin: true,
      getText: ({ state }) => formatHeader(state, 'show startup-config') + renderConfig(state.startupConfig),
    },
    {
      pattern: /^show running-config interface (.+)$/,
      requiresAdmin: true,
      getText: ({ state, values: [name] }) =>
        formatHeader(state, `show running-config interface ${name}`) +
        joinLines(['', ...renderNode(requireInterfaceNode(state.config, name))]),
    },
    {
      pattern: /^show running-config diff$/,
      requiresAdmin: true,
      getText: ({ state }) => formatContextDiff(state.startupConfig, state.config),
    },
  ],
  execCommands: [
    {
      pattern: /^copy running-config startup-config$/,
      kind: 'save',
      execute: ({ state }) => saveConfig(state),
    },
  ],
};
