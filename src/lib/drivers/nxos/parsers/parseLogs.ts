import type { LogBuffer, LogEntry } from '../../../model/system';
import { redactConfigText } from '../../redactConfigText';

/** The timestamp, then the host name. */
const LINE_PATTERN = /^(\d{4} \w{3} +\d+ [\d:.]+):? +(?:(?!%|last message)\S+ +)?(.*)$/;
const MESSAGE_PATTERN = /%([\w-]+?)-([0-7])-([\w-]+) ?: *(.*)$/;

function parseLogLine(line: string): LogEntry {
  const [, timestamp = null, text = line] = LINE_PATTERN.exec(line) ?? [];
  const [, facility = null, severity, mnemonic = null, message = text] = MESSAGE_PATTERN.exec(text) ?? [];
  return { timestamp, severity: severity ? Number(severity) : null, facility, mnemonic, message };
}

export function parseLogs(text: string): LogBuffer {
  const lines = redactConfigText(text)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  return { entries: lines.map(parseLogLine).reverse(), missingSetting: null };
}
