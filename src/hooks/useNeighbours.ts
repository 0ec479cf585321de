import type { NeighbourProtocol } from '../lib/model/layer2';
import { useSwitchQuery } from './useSwitchQuery';
import { useSwitchSession } from './useSwitchSession';

/** Where an LLDP read is a risk, the query fails with `confirmationRequired` until `isRiskConfirmed` is set. */
export function useNeighbours(
  protocol: NeighbourProtocol,
  { isEnabled = true, isRiskConfirmed = false } = {},
) {
  const { canPollLldpAndFlash } = useSwitchSession().connection.driver.capabilities;
  return useSwitchQuery(
    ['neighbours', protocol, { isRiskConfirmed }],
    (driver) => driver.getNeighbours(protocol, { isRiskConfirmed }),
    { isEnabled, isPolled: protocol === 'cdp' || canPollLldpAndFlash },
  );
}
