import type { DiffLine } from '../../components/DiffView';
import { isRestconfText } from '../../lib/changes/formatOperation';

const SESSION_COMMAND = /^\s*(exit|end|(no )?terminal .*)$/;
const REMOVAL_COMMAND = /^\s*no (?!shut)|^\s*switchport .* remove /;

function measureIndent(command: string): number {
  return command.length - command.trimStart().length;
}

function classifyCommand(command: string, nextCommand = ''): DiffLine['kind'] {
  const entersMode = measureIndent(nextCommand) > measureIndent(command);
  if (entersMode || SESSION_COMMAND.test(command)) return 'context';
  return REMOVAL_COMMAND.test(command) ? 'removed' : 'added';
}

function listRequestLines(requestText: string): DiffLine[] {
  const [requestLine = '', ...bodyLines] = requestText.split('\n');
  return [
    { kind: requestLine.startsWith('DELETE') ? 'removed' : 'added', text: requestLine },
    ...bodyLines.map((text): DiffLine => ({
      kind: /[{[]$|^\s*[}\]],?$/.test(text) ? 'context' : 'added',
      text,
    })),
  ];
}

/** Only lines that change something are coloured. Mode commands and JSON brackets are context. */
export function listOperationLines(operationTexts: string[]): DiffLine[] {
  return operationTexts.flatMap((text, index) =>
    isRestconfText(text)
      ? listRequestLines(text)
      : { kind: classifyCommand(text, operationTexts[index + 1]), text },
  );
}
