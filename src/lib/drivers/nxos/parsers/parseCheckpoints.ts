import type { SwitchCheckpoint } from '../../../model/system';
import { createShapeError } from '../../replyValues';
import { parseSwitchTime } from './parseSwitchTime';

/** Fields are found by label, because a heading can appear inside a record. */
function parseRecord(record: string): SwitchCheckpoint {
  const name = record.replace(/:?(\s[^]*)?$/, '');
  return {
    name,
    createdAt: parseSwitchTime(/Created at \w+, (.+)/.exec(record)?.[1], 'HH:mm:ss D MMM YYYY'),
    createdBy: /Created by (\S+)/.exec(record)?.[1] ?? null,
    isSystem: name.startsWith('system-'),
  };
}

/** Parses `show checkpoint summary`. */
export function parseCheckpoints(text: string): SwitchCheckpoint[] {
  const [preamble = '', ...records] = text.split(/^ *\d+\) +/m);
  if (
    records.length === 0 &&
    preamble.trim() !== '' &&
    !/checkpoint summary|no .*checkpoint/i.test(preamble)
  ) {
    throw createShapeError('The checkpoint summary', 'empty or a numbered list');
  }
  return records.map(parseRecord);
}
