import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, runExpoTool } from './runExpoTool';

export interface ExportedBundle {
  bytecode: Buffer;
  /** Relative to the project root. */
  sourcePaths: string[];
}

function readBundle(outputDirectory: string, platform: string): ExportedBundle {
  const readJsonFile = (relativePath: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
  const bundlePath: string = readJsonFile('metadata.json').fileMetadata[platform].bundle;
  const sources: string[] = readJsonFile(`${bundlePath}.map`).sources;
  return {
    bytecode: readFileSync(path.join(outputDirectory, bundlePath)),
    sourcePaths: sources.map((source) => source.replace(PROJECT_ROOT, '').replace(/^\//, '')),
  };
}

/** Exports the production entry for both platforms. */
export function exportBundles(): Record<'ios' | 'android', ExportedBundle> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-export-'));
  try {
    runExpoTool('expo', [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    return { ios: readBundle(outputDirectory, 'ios'), android: readBundle(outputDirectory, 'android') };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Maps each bundled package's name to its directory. */
export function listBundledPackages(sourcePaths: string[]): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  for (const sourcePath of sourcePaths) {
    const [directory, name] = /^(?:.*\/)?node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath) ?? [];
    if (directory && name) directoriesByName.set(name, directory);
  }
  return directoriesByName;
}
