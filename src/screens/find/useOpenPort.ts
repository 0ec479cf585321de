import type { PortObservation } from '../../lib/hostSearch/observations';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** `initial: false` keeps the switch's tabs below the port, so that Back leads to its Dashboard. */
export function useOpenPort({ profile, interfaceName }: PortObservation): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate('Switch', {
      profileId: profile.id,
      screen: 'InterfaceDetail',
      params: { interfaceName },
      initial: false,
    });
}
