import { aaa } from './areas/aaa';
import { logging } from './areas/logging';
import { ntp } from './areas/ntp';
import { snmp } from './areas/snmp';

export const managementAreas = {
  servers: 'Servers',
  addServer: 'Add server',
  deleteServer: 'Delete server',
  addUser: 'Add user',
  deleteUser: 'Delete user',
  username: 'Username',
  host: 'Address or host name',
  distributed:
    'This switch shares its servers with others (“{{command}}”), and a rollback could not restore those. Change them on the command line.',
  hostExists: 'This host is already configured.',
  port: 'Port',
  vrfHint: 'The switch reaches it through this VRF.',
  vrfDetail: 'VRF\u00a0{{vrfName}}',
  portDetail: 'port {{port}}',
  source: 'Source interface',
  sourceHint: 'Servers see its address as the sender.',
  automaticSourceDetail: 'The interface that faces the server',
  keepSecretHint: 'Leave it empty to keep the present one.',
  snmp,
  ntp,
  logging,
  aaa,
} as const;
