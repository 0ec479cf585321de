import { redactConfigText } from '../../redactConfigText';
import { createShapeError } from '../../replyValues';
import { createCommandError } from '../commandErrors';

const ERROR_LINE_PATTERN = /^(ERROR\b|Error:|Failed\b|% )/m;
const PROGRESS_LINE_PATTERN = /^#?(!|Collecting |Generating |Converting |Rollback Patch is Empty|Note:)/;

/** An empty configuration would make every object look absent. */
export function requireConfigText(text: string): string {
  if (!/^(version|hostname|interface) /m.test(text))
    throw createShapeError('The running-config output', 'a configuration');
  return text;
}

export function parseRunningConfig(text: string): string {
  return redactConfigText(requireConfigText(text)).trim();
}

/** Parses `show running-config diff`. Returns an empty string when the configuration is saved. */
export function parseUnsavedDiff(text: string): string {
  if (ERROR_LINE_PATTERN.test(text)) throw createCommandError('show running-config diff', text);
  // The `!Time` comments and blank lines can differ between equal configurations.
  const hasChangedCommand = /^[-+!] +[^!\s]/m.test(text);
  if (hasChangedCommand) return redactConfigText(text).trim();
  if (text.trim() !== '' && !text.includes('***'))
    throw createShapeError('The diff output', 'a context diff');
  return '';
}

/** Parses `show diff rollback-patch` into commands, keeping their indentation. */
export function parseRollbackPatch(text: string): string[] {
  if (ERROR_LINE_PATTERN.test(text)) throw createCommandError('show diff rollback-patch', text);
  return redactConfigText(text)
    .split('\n')
    .map((line) => line.trimEnd())
    .filter((line) => line !== '' && !PROGRESS_LINE_PATTERN.test(line));
}
