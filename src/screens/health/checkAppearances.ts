import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { CheckState } from '../../lib/diagnostics/CheckResult';
import type { Tone } from '../../theme/theme';

export const CHECK_APPEARANCES: Record<CheckState, { icon: LucideIcon; tone: Tone }> = {
  critical: { icon: CircleX, tone: 'danger' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  notice: { icon: Info, tone: 'accent' },
  skipped: { icon: CircleDashed, tone: 'muted' },
  passed: { icon: CircleCheck, tone: 'success' },
  pending: { icon: Activity, tone: 'accent' },
};
