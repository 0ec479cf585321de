import { SwitchError } from '../model/switchError';

/** The error never quotes the reply, which may contain a secret. */
export function parseJsonReply(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const firstCharacter = text.trimStart().charAt(0);
    if (firstCharacter === '<') throw new SwitchError('htmlReply', 'The reply is HTML or XML, not JSON');
    if (['', '{', '['].includes(firstCharacter)) {
      throw new SwitchError('truncatedReply', `The JSON reply is incomplete at ${text.length} characters`);
    }
    throw new SwitchError('unexpectedReply', 'The reply is not JSON');
  }
}
