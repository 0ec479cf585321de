import { CliError, INVALID_COMMAND, refuseIf } from '../engine/cliError';
import { createRollbackPatch } from '../engine/compareConfigs';
import { cloneNode } from '../engine/configTree';
import type { CommandContext, NxosModule } from '../engine/NxosModule';
import { renderConfig } from '../engine/renderConfig';
import { formatTime, joinLines } from '../formatting';
import type { Checkpoint, NxosState } from '../NxosState';
import { recordConfigChange } from '../runCommands';

const MAX_CHECKPOINT_COUNT = 10;
const TIME_FORMAT = 'ddd, HH:mm:ss DD MMM YYYY';
const PATCH_PREAMBLE = ['Collecting Running-Config', 'Generating Rollback Patch'];

export function createCheckpoint(
  state: NxosState,
  details: Pick<Checkpoint, 'name' | 'description' | 'createdBy'>,
): void {
  refuseIf(!/^(?!system)[\w-]{1,80}$/.test(details.name), 'ERROR: Invalid checkpoint name');
  refuseIf(
    state.checkpoints.some(({ name }) => name === details.name),
    'ERROR: Checkpoint Name already exists',
  );
  refuseIf(
    state.checkpoints.length >= MAX_CHECKPOINT_COUNT,
    'ERROR: Checkpoints limit reached, cannot create more checkpoints',
  );
  state.checkpoints.push({
    ...details,
    createdAt: state.getCurrentTime(),
    config: cloneNode(state.config),
    sizeBytes: renderConfig(state.config).length,
  });
}

function requireCheckpoint({ state, values: [checkpointName] }: CommandContext): Checkpoint {
  const checkpoint = state.checkpoints.find(({ name }) => name === checkpointName);
  if (!checkpoint) throw new CliError(INVALID_COMMAND);
  return checkpoint;
}

function formatSummary({ checkpoints }: NxosState): string {
  const lines = checkpoints.flatMap(({ name, createdBy, createdAt, sizeBytes, description }, index) => [
    `${index + 1}) ${name}:`,
    `Created by ${createdBy}`,
    `Created at ${formatTime(createdAt, TIME_FORMAT)}`,
    `Size is ${sizeBytes.toLocaleString('en-US')} bytes`,
    // 9.3(12) prints the heading inside the first record.
    ...(index === 0 ? ['User Checkpoint Summary', '-'.repeat(80)] : []),
    `Description: ${description || 'None'}`,
    '',
  ]);
  return `${lines.join('\n')}\n`;
}

function formatPatch(context: CommandContext): string {
  const patch = createRollbackPatch(context.state.config, requireCheckpoint(context).config);
  const patchLines =
    patch.length === 0 ? ['Rollback Patch is Empty'] : ['!!', ...patch].flatMap((line) => ['', line]);
  return joinLines([...PATCH_PREAMBLE, ...patchLines]);
}

function executeRollback(context: CommandContext): string {
  const { state, username } = context;
  const checkpoint = requireCheckpoint(context);
  const isSuccessful = !state.faults.failRollback;
  const patch = createRollbackPatch(state.config, checkpoint.config);
  state.lastRollback = {
    checkpointName: checkpoint.name,
    username,
    startedAt: state.getCurrentTime(),
    patch,
    isSuccessful,
  };
  const progressLines = [
    'ADVISORY: Rollback operation started...',
    'Generating Rollback patch for switch profile',
    'Rollback Patch is Empty',
    ...PATCH_PREAMBLE,
    'Executing Rollback Patch ',
    'Generating Running-config for verification',
  ];
  if (!isSuccessful) {
    return joinLines([
      ...progressLines,
      'Verification failed, Rolling back to previous configuration',
      'Rolling back to previous configuration is successful',
      '',
      "Rollback failed. Use 'show rollback log verify' or 'show rollback log exec' to see reasons for failure",
    ]);
  }
  state.config = cloneNode(checkpoint.config);
  recordConfigChange(state, username);
  return joinLines([...progressLines, '', 'Rollback completed successfully.']);
}

function formatRollbackLog({ state: { lastRollback }, values: [logName] }: CommandContext): string {
  if (!lastRollback) return '';
  const { checkpointName, username, startedAt, patch, isSuccessful } = lastRollback;
  const fields = {
    Operation: 'Rollback to Checkpoint',
    'Checkpoint name': checkpointName,
    'Rollback done By': username,
    'Rollback mode': 'atomic',
    'Start Time': formatTime(startedAt, TIME_FORMAT),
    [logName === 'exec' ? 'Rollback Status' : 'Status']: isSuccessful ? 'Success' : 'Failed',
  };
  const details =
    logName === 'exec'
      ? ['Executing Patch:', '-'.repeat(16), ...patch.map((command) => `\`${command.trim()}\``)]
      : [
          'Verification patch contains the following commands:',
          '-'.repeat(51),
          '!!',
          ...(isSuccessful ? ['! No changes'] : patch),
        ];
  return joinLines([
    ...Object.entries(fields).map(([label, value]) => `${label.padEnd(21)}: ${value}`),
    '',
    ...details,
  ]);
}

export const checkpointsModule: NxosModule = {
  showCommands: [
    {
      pattern: /^show checkpoint summary(?: user)?$/,
      requiresAdmin: true,
      getText: ({ state }) => formatSummary(state),
    },
    {
      pattern: /^show diff rollback-patch running-config checkpoint (\S+)$/,
      requiresAdmin: true,
      getText: formatPatch,
    },
    { pattern: /^show rollback log (exec|verify)$/, requiresAdmin: true, getText: formatRollbackLog },
  ],
  execCommands: [
    {
      pattern: /^checkpoint (\S+)(?: description (.{1,80}))?$/,
      kind: 'checkpoint',
      execute({ state, username, values: [name, description] }) {
        refuseIf(state.faults.failCheckpoint, 'ERROR: Checkpoint failed: No space left on device');
        createCheckpoint(state, { name, description, createdBy: username });
        return '..Done\n';
      },
    },
    {
      pattern: /^no checkpoint (\S+)$/,
      kind: 'action',
      execute(context) {
        const { checkpoints } = context.state;
        checkpoints.splice(checkpoints.indexOf(requireCheckpoint(context)), 1);
        return '.Done\n';
      },
    },
    {
      pattern: /^rollback running-config checkpoint (\S+)(?: atomic)?$/,
      kind: 'rollback',
      execute: executeRollback,
    },
  ],
};
