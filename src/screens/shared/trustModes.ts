import Pin from 'lucide-react-native/icons/pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { Option } from '../../components/option';
import { t } from '../../lib/i18n/i18n';
import type { TrustMode } from '../../lib/profiles/SwitchProfile';

export const TRUST_MODE_ICONS = { tofu: Pin, strict: ShieldCheck, lab: ShieldOff };

export function createTrustModeOption<Mode extends TrustMode>(mode: Mode): Option<Mode> {
  const trustMode: TrustMode = mode;
  return {
    value: mode,
    label: t(`switches.trustModes.${trustMode}.label`),
    detail: t(`switches.trustModes.${trustMode}.detail`),
    icon: TRUST_MODE_ICONS[mode],
  };
}
