import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface YangValidation {
  mode: 'config' | 'state' | 'rpc' | 'reply';
  /** A published module set: 16.12.1, 17.12.1, 17.15.1 or 17.18.1. */
  release: string;
  /** Documents rooted at a top-level node, or HTTP messages `{method, path, body?}`. */
  documents: object[];
  /** In mode `config`, each document is a whole datastore, so `must` and `when` are checked too. */
  isComplete?: boolean;
}

/** Validates all documents against Cisco's modules in one run. Returns the error lines, none when valid. */
export function validateYang({ mode, release, documents, isComplete = false }: YangValidation): string[] {
  const dataDirectory = process.env.CONFORMANCE_DATA_DIRECTORY;
  if (!dataDirectory) throw new Error('CONFORMANCE_DATA_DIRECTORY must be set');

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-yang-'));
  try {
    const documentsPath = path.join(temporaryDirectory, 'documents.json');
    writeFileSync(documentsPath, JSON.stringify(documents));
    const { error, status, stderr } = spawnSync(
      path.resolve(dataDirectory, 'iosxe/validate-yang'),
      [mode, documentsPath],
      {
        encoding: 'utf8',
        env: { ...process.env, IOSXE_YANG_VERSION: release, IOSXE_YANG_COMPLETE: isComplete ? '1' : '0' },
      },
    );
    if (error) throw error;
    if (status === 0) return [];
    if (status !== 1) throw new Error(`validate-yang exited with status ${status}: ${stderr}`);
    return stderr.trim().split('\n');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
