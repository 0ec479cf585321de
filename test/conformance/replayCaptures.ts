import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SwitchError } from '../../src/lib/model/switchError';
import { iosxeCaptureParsers } from './iosxeCaptureParsers';
import { nxosCaptureParsers, removeCommandArguments } from './nxosCaptureParsers';

const captureParsers = new Map(Object.entries({ ...nxosCaptureParsers, ...iosxeCaptureParsers }));

function replayCapture(filePath: string): object {
  // npm runs scripts in the project's root, and records the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const directoryName = path.basename(path.dirname(absolutePath));
  const parseCapture =
    captureParsers.get(directoryName) ?? captureParsers.get(removeCommandArguments(directoryName));
  try {
    const text = readFileSync(absolutePath, 'utf8');
    // An `.expected.json` file holds another project's parsed result, not a reply.
    const result = filePath.endsWith('.expected.json')
      ? undefined
      : parseCapture?.(text, path.basename(filePath));
    return result === undefined ? { filePath, isUnused: true } : { filePath, result };
  } catch (error) {
    if (error instanceof SwitchError) {
      return {
        filePath,
        error: { kind: error.kind, message: error.message, switchMessage: error.switchMessage },
      };
    }
    process.exitCode = 1;
    return { filePath, error: { message: String(error) } };
  }
}

function serializeBigInt(_key: string, value: unknown): unknown {
  return typeof value === 'bigint' ? value.toString() : value;
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run replay:captures -- FILE...');
  process.exitCode = 2;
}
for (const filePath of filePaths) console.log(JSON.stringify(replayCapture(filePath), serializeBigInt));
