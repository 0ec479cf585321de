import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pill, type PillProps } from '../../components/Pill';
import type { FailureReason } from '../../lib/model/failureReason';

const APPEARANCES: Record<FailureReason, Pick<PillProps, 'tone' | 'icon'>> = {
  unreachable: { tone: 'muted', icon: Unplug },
  cancelled: { tone: 'muted', icon: X },
  offline: { tone: 'muted', icon: WifiOff },
  localNetworkDenied: { tone: 'warning', icon: WifiOff },
  untrusted: { tone: 'accent', icon: ShieldQuestionMark },
  pinMismatch: { tone: 'danger', icon: ShieldAlert },
  tls: { tone: 'danger', icon: ShieldAlert },
  missingCredential: { tone: 'warning', icon: KeyRound },
  unauthorized: { tone: 'danger', icon: KeyRound },
  loginWithheld: { tone: 'muted', icon: KeyRound },
  privilege: { tone: 'warning', icon: Lock },
  apiUnavailable: { tone: 'warning', icon: Unplug },
  readFailed: { tone: 'warning', icon: TriangleAlert },
};

export function FailurePill({ reason }: { reason: FailureReason }) {
  const { t } = useTranslation();
  return <Pill label={t(`fleet.failures.${reason}`)} {...APPEARANCES[reason]} />;
}
