import { SHA256 } from 'crypto-es';
import type { KeyValueStorage } from '../services/AppServices';

const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** Keeps text that could not be read in full under a key of its own, so that no later write replaces it. */
export function quarantineText(storage: KeyValueStorage, sourceKey: string, text: string): void {
  storage.set(`${QUARANTINE_KEY_PREFIX}${sourceKey}/${SHA256(text).toString()}`, text);
}
