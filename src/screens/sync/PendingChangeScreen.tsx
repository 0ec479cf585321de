import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useProfile } from '../../hooks/useProfiles';
import { hasPendingChange } from '../../lib/profiles/pendingChange';
import type { RouteProps } from '../navigation/routeParams';
import { PendingChangePrompt } from './PendingChangePrompt';

export function PendingChangeScreen({ navigation, route }: RouteProps<'PendingChange'>) {
  const profile = useProfile(route.params.profileId);
  const isResolved = !profile || !hasPendingChange(profile);
  useFocusEffect(
    useCallback(() => {
      if (isResolved) navigation.goBack();
    }, [isResolved, navigation]),
  );
  return profile && <PendingChangePrompt profile={profile} />;
}
