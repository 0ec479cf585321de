import { acl } from './areas/acl';
import { qos } from './areas/qos';

export const policyAreas = {
  acl,
  qos,
  appliedOn: { in: 'inbound on {{interfaceNames}}', out: 'outbound on {{interfaceNames}}' },
  directions: { in: 'Inbound on', out: 'Outbound on' },
  replaces: 'Replaces {{name}}',
  vpcPeerDetail: 'Traffic on {{interfaceNames}} can pass through either switch.',
} as const;
