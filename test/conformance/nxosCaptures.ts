import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { nxosCaptureParsers } from './nxosCaptureParsers';

/** `capturePath` is relative to the NX-OS captures: `show_version/n9k.json`. */
function resolveCapturePath(capturePath: string): string {
  const dataDirectory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!dataDirectory)
    throw new Error('CONFORMANCE_DATA_DIRECTORY must name the directory that contains nxos/captures');
  return path.join(dataDirectory, 'nxos/captures', capturePath);
}

export function readCapture(capturePath: string): string {
  return readFileSync(resolveCapturePath(capturePath), 'utf8');
}

export function listCaptures(directoryName: string, extension: '.json' | '.txt'): string[] {
  return readdirSync(resolveCapturePath(directoryName))
    .filter((fileName) => fileName.endsWith(extension) && !fileName.endsWith('.expected.json'))
    .map((fileName) => `${directoryName}/${fileName}`);
}

export function parseCapture(capturePath: string): unknown {
  return nxosCaptureParsers[path.dirname(capturePath)]?.(
    readCapture(capturePath),
    path.basename(capturePath),
  );
}

/** The result that the capture's source project expects, in that project's schema. */
export function readExpectedResult(capturePath: string): unknown {
  return JSON.parse(readCapture(capturePath.replace(/\.\w+$/, '.expected.json')));
}
