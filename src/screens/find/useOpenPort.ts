import type { PortObservation } from '../../lib/hostSearch/observations';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** The port is the switch's first screen, so that Back returns to the results. */
export function useOpenPort({ profile, interfaceName }: PortObservation): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate('Switch', {
      profileId: profile.id,
      screen: 'InterfaceDetail',
      params: { interfaceName },
    });
}
