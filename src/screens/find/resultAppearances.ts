import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import GitCommitVertical from 'lucide-react-native/icons/git-commit-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteOff from 'lucide-react-native/icons/route-off';
import Server from 'lucide-react-native/icons/server';
import type { ResultKind } from '../../lib/hostSearch/HostResult';
import type { Tone } from '../../theme/theme';

export const RESULT_APPEARANCES: Record<ResultKind, { icon: LucideIcon; tone: Tone }> = {
  edge: { icon: MapPin, tone: 'success' },
  switchAddress: { icon: Server, tone: 'accent' },
  textMatch: { icon: EthernetPort, tone: 'accent' },
  unconfirmed: { icon: CircleQuestionMark, tone: 'warning' },
  incompletePath: { icon: RouteOff, tone: 'warning' },
  uplinkTextMatch: { icon: GitCommitVertical, tone: 'accent' },
};
