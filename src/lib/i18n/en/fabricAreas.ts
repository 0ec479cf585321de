import { fex } from './fex';
import { multicast } from './multicast';
import { vpc } from './vpc';
import { vxlan } from './vxlan';

export const fabricAreas = {
  vpc,
  vxlan,
  fex,
  multicast,
  impact: {
    ownPeerChange: 'The vPC peer needs a matching change',
    ownPeerChangeDetail:
      'Some of these values belong to this switch alone, so open the peer and enter its own.',
  },
} as const;
