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
}

/** The refusal that kept other switches from being read, until that switch's login is replaced. */
export function useLoginRefusal(failures: readonly FleetFailure[] = []): LoginRefusal | null {
  const loginRefusals = useAppSelector((state) => state.loginRefusals);
  const profile = failures.find((failure) => loginRefusals[failure.profile.id])?.profile;
  const withheldCount = failures.filter(({ reason }) => reason === 'loginWithheld').length;
  return profile && withheldCount > 0 ? { profile, withheldCount } : null;
}

/** It opens the editor, because connecting would send the refused password once more. */
export function LoginRefusalCallout({ profile, withheldCount }: LoginRefusal) {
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
        onPress: () => navigation.navigate('ProfileEditor', { profileId: profile.id }),
      }}
    />
  );
}
