import type { FleetSwitch } from '../fleet/runFleetOperation';
import { sortNaturally } from '../model/naturalSort';
import { findByInterfaceName } from '../ports/portRelations';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import { classifyPort } from './classifyPort';
import type { PortObservation } from './observations';
import { buildPortDetails, readOptionalRows, readPortChannels, selectPortNeighbours } from './portReads';

/** Returns the ports whose description or neighbour name contains every word of `text`, in any case. */
export async function observeText(
  { profile, driver }: FleetSwitch,
  text: string,
  profiles: readonly SwitchProfile[],
): Promise<PortObservation[]> {
  const words = text.toLowerCase().split(' ');
  const hasEveryWord = (label: string | null) => words.every((word) => label?.toLowerCase().includes(word));

  const [interfaces, cdpNeighbours, lldpNeighbours] = await Promise.all([
    driver.getInterfaces(),
    readOptionalRows(() => driver.getNeighbours('cdp')),
    readOptionalRows(() => driver.getNeighbours('lldp')),
  ]);
  const allNeighbours = [...cdpNeighbours, ...lldpNeighbours];
  const matchingNeighbours = allNeighbours.filter(({ deviceName }) => hasEveryWord(deviceName));
  const matchingNames = sortNaturally([
    ...new Set([
      ...interfaces.filter(({ description }) => hasEveryWord(description)).map(({ name }) => name),
      ...matchingNeighbours.map(({ localInterfaceName }) => localInterfaceName),
    ]),
  ]);
  if (matchingNames.length === 0) return [];

  const [switchports, vlans, portChannels] = await Promise.all([
    readOptionalRows(() => driver.getSwitchports()),
    readOptionalRows(() => driver.getVlans()),
    readPortChannels(driver, matchingNames),
  ]);
  return matchingNames.map((interfaceName) => {
    const switchport = findByInterfaceName(switchports, interfaceName);
    const isAccessPort = switchport?.mode === 'access';
    const location = {
      profile,
      interfaceName,
      macAddress: null,
      vlanId: isAccessPort ? switchport.accessVlanId : null,
    };
    const neighbours = selectPortNeighbours(allNeighbours, portChannels, interfaceName);
    return {
      ...location,
      role: classifyPort({ neighbours, isAccessPort, macAddressCount: null }, profiles),
      details: buildPortDetails(interfaceName, { interfaces, vlans, portChannels }),
      matchingNeighbour: selectPortNeighbours(matchingNeighbours, portChannels, interfaceName)[0],
    };
  });
}
