import { SwitchError, type SwitchErrorKind } from '../../model/switchError';
import { redactConfigText } from '../redactConfigText';

/** `Permission denied. Cannot overwrite existing file.` concerns the file, not the account. */
const PRIVILEGE_PATTERN = /permission denied(?!\. Cannot overwrite)|authorization failed/i;
const UNKNOWN_COMMAND_PATTERN =
  /invalid command|syntax error|(service|feature|process).* not (enabled|running)/i;
/** No `feature` command enables these, so the model or release lacks them. */
const BASE_COMMAND_PATTERN =
  /^show (environment|interface|inventory|mac|processes|spanning-tree|system|vlan brief)\b/;

const FAILURE_LINE_PATTERN =
  /^[ .%]*(error|failed|failure|invalid|incomplete|cannot|can't|could not|unable to|syntax error|(interface )?permission denied)\b/im;
const UNSUPPORTED_PATTERN = /not supported|not capable of supporting/i;
const WARNING_PATTERN = /^\W*(warning|note|notice|advisory)\b/i;

function classifyFailure(command: string, text: string, code: string | null): SwitchErrorKind {
  if (code === '401' || code === '403' || PRIVILEGE_PATTERN.test(text)) return 'privilege';
  if (code === '413') return 'responseTooLarge';
  if (code === '501') return 'unsupported';
  // NX-API stopped waiting for the command, which may still complete.
  if (/back-?end processing error/i.test(text)) return 'unexpectedReply';
  // A disabled feature's show commands are syntax errors. So is `show diff` of a missing checkpoint.
  if (/^show (?!diff)/.test(command) && UNKNOWN_COMMAND_PATTERN.test(text)) {
    return BASE_COMMAND_PATTERN.test(command) ? 'unsupported' : 'featureDisabled';
  }
  return 'rejected';
}

/** `code` is the ins_api status of the command, where there is one. */
export function createCommandError(command: string, text: string, code: string | null = null): SwitchError {
  const switchMessage = redactConfigText(text.replace(/^ *\^ *$/gm, '').trim());
  const message = `The command "${redactConfigText(command.trim())}" failed`;
  return new SwitchError(classifyFailure(command, text, code), message, switchMessage || null);
}

/** NX-API reports some failed commands as successful, with the reason in their output. */
export function isFailureText(text: string): boolean {
  return FAILURE_LINE_PATTERN.test(text) || (UNSUPPORTED_PATTERN.test(text) && !WARNING_PATTERN.test(text));
}
