import { fex } from './areas/fex';
import { multicast } from './areas/multicast';
import { vpc } from './areas/vpc';
import { vxlan } from './areas/vxlan';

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
