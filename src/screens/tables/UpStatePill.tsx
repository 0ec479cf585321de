import { Pill } from '../../components/Pill';
import { formatUpState } from '../../lib/tables/formatUpState';

export function UpStatePill({ isUp }: { isUp: boolean | null }) {
  const label = formatUpState(isUp);
  return label !== null && <Pill label={label} tone={isUp ? 'success' : 'warning'} />;
}
