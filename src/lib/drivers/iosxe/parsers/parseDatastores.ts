import { getMember, readRows } from '../../replyValues';

export function isDatastoreLocked(datastores: unknown): boolean {
  const locks = readRows(datastores, 'datastore').find(({ name }) => name === 'running')?.locks;
  const partialLocks = readRows(getMember(locks, 'partial-lock'), 'partial-lock');
  return partialLocks.length > 0 || getMember(locks, 'global-lock') !== undefined;
}
