import { SwitchError } from '../../../model/switchError';
import { redactConfigText } from '../../redactConfigText';
import { readString, requireObject } from '../../replyValues';

const FAILURE_PATTERN =
  /\b(errors?|fail(s|ed|ure)?|abort(ed)?|unsuccessful|not successful|could not|cannot|unable|invalid|denied|rejected)\b/i;

/** Returns an RPC's result text. Throws when it reports a failure, which can arrive with status 200. */
export function parseRpcResult(value: unknown): string | null {
  const output = requireObject(value ?? {}, 'RPC output');
  const result = readString(output.result);
  const failureText =
    readString(output['error-message']) ?? (result && FAILURE_PATTERN.test(result) ? result : null);
  if (failureText) {
    throw new SwitchError(
      'rejected',
      'RPC output reports a failure',
      redactConfigText(failureText.replaceAll('\r', '')),
    );
  }
  return result;
}
