import { createShapeError } from '../replyValues';
import type { SwitchAction } from '../SwitchDriver';
import { createCommandError, isFailureText } from './commandErrors';
import { requireArgument } from './nxapiRequests';
import { FLASH_FILE_SYSTEM } from './parsers/parseFlashListing';

export function formatActionCommand(action: SwitchAction): string {
  switch (action.type) {
    case 'rollback':
      return `rollback running-config checkpoint ${requireArgument(action.checkpointName, 'checkpointName')}`;
    case 'saveConfig':
      return 'copy running-config startup-config';
    case 'deleteFile':
      return `delete ${FLASH_FILE_SYSTEM}${requireArgument(action.fileName, 'fileName')} no-prompt`;
    case 'clearCounters':
      return `clear counters interface ${requireArgument(action.interfaceName, 'interfaceName')}`;
  }
}

function isSuccessOutput(action: SwitchAction, output: string): boolean {
  // A failed rollback also prints "successful", about restoring the previous configuration.
  if (action.type === 'rollback') return /^ *Rollback completed successfully/im.test(output);
  // "Copy complete, now saving to disk" precedes the step that can still fail.
  if (action.type === 'saveConfig') return /Copy complete/.test(output) && !/abort|fail|error/i.test(output);
  return !isFailureText(output) && !/no such file|not allowed/i.test(output);
}

export function assertActionSucceeded(action: SwitchAction, output: string): void {
  if (isSuccessOutput(action, output)) return;
  const outputWithoutProgress = output.replace(/\[[# ]+\] +\d+%\s*/g, '');
  // Without a verdict, the outcome is unknown rather than failed.
  if (outputWithoutProgress.trim() === '') throw createShapeError(`The ${action.type} output`, 'a result');
  throw createCommandError(formatActionCommand(action), outputWithoutProgress);
}
