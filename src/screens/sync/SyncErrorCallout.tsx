import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { SyncError } from '../../lib/sync/SyncApi';

const EXPLAINED_KINDS = ['linkCodeInvalid', 'alreadyLinked', 'profileLimitExceeded', 'rateLimited'] as const;

export function SyncErrorCallout({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!error) return null;
  const key =
    EXPLAINED_KINDS.find((kind) => error instanceof SyncError && error.kind === kind) ?? 'unavailable';
  return (
    <Callout tone="danger" title={t(`sync.errors.${key}.title`)} detail={t(`sync.errors.${key}.detail`)} />
  );
}
