import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Callout } from '../../components/Callout';
import { describeChangeError } from '../../lib/changes/ChangeRefusedError';

export function ChangeErrorCallout({ error }: { error: unknown }) {
  return error ? <Callout tone="danger" icon={CircleAlert} {...describeChangeError(error)} /> : null;
}
