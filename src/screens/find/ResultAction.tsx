import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../hooks/useAppStore';
import type { HostResult } from '../../lib/hostSearch/HostResult';
import { parseHost } from '../../lib/model/host';
import type { Neighbour } from '../../lib/model/layer2';
import { findNeighbourProfile } from '../../lib/profiles/findNeighbourProfile';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { selectProfiles } from '../../lib/store/profilesSlice';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useOpenPort } from './useOpenPort';

export function ResultAction({ result: { kind, observation, nextPeer } }: { result: HostResult }) {
  const { t } = useTranslation();
  const openPort = useOpenPort(observation);

  if (nextPeer) return <NeighbourButton neighbour={nextPeer.neighbour} site={observation.profile.site} />;
  if (kind === 'switchAddress' || kind === 'incompletePath')
    return <OpenSwitchButton profile={observation.profile} />;
  return <Button variant="secondary" label={t('find.actions.openPort')} onPress={openPort} />;
}

function OpenSwitchButton({ profile }: { profile: SwitchProfile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      label={t('find.actions.openSwitch', { name: profile.name })}
      onPress={() => navigation.navigate('Switch', { profileId: profile.id })}
    />
  );
}

/** Uses the current profiles, so that a neighbour added since the search is not offered again. */
function NeighbourButton({ neighbour, site }: { neighbour: Neighbour; site: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(selectProfiles);
  const profile = useMemo(() => findNeighbourProfile(neighbour, profiles), [neighbour, profiles]);
  if (profile) return <OpenSwitchButton profile={profile} />;

  const name = neighbour.deviceName;
  const suggestedFields = { name, host: neighbour.managementAddress ?? parseHost(name) ?? '', site };
  return (
    <Button
      icon={Plus}
      label={t('find.actions.addSwitch', { name })}
      onPress={() => navigation.navigate('ProfileEditor', { suggestedFields })}
    />
  );
}
