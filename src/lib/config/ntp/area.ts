import type { ConfigArea } from '../ConfigArea';
import { formatVrfKeyword, joinKeywords } from '../shared/commandText';
import { assessLastServer, describeServerChange, findServerRefusal } from '../shared/remoteServers';
import { iosxeNtpPlanner } from './iosxe';
import { nxosNtpPlanner } from './nxos';
import type { NtpConfig } from './schema';
import { listNtpProblems, readNtpPeers } from './status';

export const ntpArea: ConfigArea<NtpConfig> = {
  id: 'ntp',
  nxos: nxosNtpPlanner,
  iosxe: iosxeNtpPlanner,

  formatConfig: ({ servers, settings: { sourceInterface } }) => [
    ...Object.values(servers).map(({ host, vrfName, isPreferred }) =>
      joinKeywords(`ntp server ${host}`, formatVrfKeyword(vrfName), isPreferred && 'prefer'),
    ),
    ...(sourceInterface ? [`ntp source ${sourceInterface}`] : []),
  ],

  describeChange: (currentConfig, desiredConfig) => describeServerChange('ntp', currentConfig, desiredConfig),

  findRefusal: (currentConfig, desiredConfig) => findServerRefusal('ntp', currentConfig, desiredConfig),
  assessImpact: (currentConfig, desiredConfig) => assessLastServer('ntp', currentConfig, desiredConfig),

  readProblems: async (driver) => listNtpProblems(await readNtpPeers(driver)),
};
