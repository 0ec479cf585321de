import { useMutation } from '@tanstack/react-query';
import { readAreaConfig } from '../lib/config/areaAccess';
import { snmpArea } from '../lib/config/snmp/area';
import { findCommunityUses } from '../lib/config/snmp/communities';
import { useSwitchSession } from './useSwitchSession';

/** Takes a getter, because a mutation's variables are kept in its cache. */
export function useCommunityLookup(getTypedString: () => string) {
  const { connection } = useSwitchSession();
  return useMutation({
    mutationFn: async () =>
      findCommunityUses(await readAreaConfig(snmpArea, connection.driver), getTypedString()),
  });
}
