import { Callout } from '../../components/Callout';
import { describeSyncError } from './describeSyncError';

export function SyncErrorCallout({ error }: { error: Error | null }) {
  return error && <Callout tone="danger" {...describeSyncError(error)} />;
}
