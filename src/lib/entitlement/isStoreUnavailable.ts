import { StoreError } from './EntitlementStore';

export function isStoreUnavailable(error: unknown): boolean {
  return error instanceof StoreError && error.kind === 'unavailable';
}
