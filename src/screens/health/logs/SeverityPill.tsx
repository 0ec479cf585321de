import { Pill } from '../../../components/Pill';
import type { LogEntry } from '../../../lib/model/system';
import { formatSeverity, getSeverityGroup, type SeverityGroup } from '../../../lib/tables/logTable';
import type { Tone } from '../../../theme/theme';

const GROUP_TONES: Record<SeverityGroup, Tone> = {
  errors: 'danger',
  warnings: 'warning',
  information: 'muted',
};

export function SeverityPill({ entry }: { entry: LogEntry }) {
  const label = formatSeverity(entry);
  return label === null ? null : <Pill label={label} tone={GROUP_TONES[getSeverityGroup(entry)]} />;
}
