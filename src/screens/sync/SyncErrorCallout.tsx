import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Callout } from '../../components/Callout';
import { describeSyncError } from './describeSyncError';

export function SyncErrorCallout({ error }: { error: Error | null }) {
  return error && <Callout tone="danger" icon={CircleAlert} {...describeSyncError(error)} />;
}
