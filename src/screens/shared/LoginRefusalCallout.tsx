import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useAppSelector } from '../../hooks/useAppStore';
import type { FleetFailure } from '../../lib/fleet/runFleetOperation';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface LoginRefusal {
  profile: SwitchProfile;
  withheldCount: number;
  /** The profiles known to share the refused login. */
  profileIds: string[];
}

/** The refusal that kept other switches from being read, until that switch's login is replaced. */
export function useLoginRefusal(failures: readonly FleetFailure[] = []): LoginRefusal | null {
  const loginRefusals = useAppSelector((state) => state.loginRefusals);
  const [refusal, ...otherRefusals] = failures.filter(({ profile }) => loginRefusals[profile.id]);
  const withheldIds = failures
    .filter(({ reason }) => reason === 'loginWithheld')
    .map(({ profile }) => profile.id);
  if (!refusal || withheldIds.length === 0) return null;
  // After several refusals, a withheld switch may belong to another login.
  const profileIds = [refusal.profile.id, ...(otherRefusals.length === 0 ? withheldIds : [])];
  return { profile: refusal.profile, withheldCount: withheldIds.length, profileIds };
}

/** It opens the password update, because connecting would send the refused password once more. */
export function LoginRefusalCallout({ profile, withheldCount, profileIds }: LoginRefusal) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Callout
      tone="warning"
      icon={KeyRound}
      title={t('fleet.refusal.title', { name: profile.name })}
      detail={t('fleet.refusal.detail', { count: withheldCount })}
      action={{
        label: t('fleet.refusal.action'),
        onPress: () => navigation.navigate('PasswordUpdate', { profileIds }),
      }}
    />
  );
}
