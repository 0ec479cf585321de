import { t } from '../../lib/i18n/i18n';
import { SyncError } from '../../lib/sync/SyncApi';

const EXPLAINED_KINDS = ['linkCodeInvalid', 'alreadyLinked', 'profileLimitExceeded', 'rateLimited'] as const;

export function describeSyncError(error: Error): { title: string; detail: string } {
  const key =
    EXPLAINED_KINDS.find((kind) => error instanceof SyncError && error.kind === kind) ?? 'unavailable';
  return { title: t(`sync.errors.${key}.title`), detail: t(`sync.errors.${key}.detail`) };
}
