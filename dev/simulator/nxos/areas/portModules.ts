import type { NxosModule } from '../engine/NxosModule';
import { interfaceAddressesModule } from './interfaceAddresses';
import { interfaceStatusModule } from './interfaceStatus';
import { interfacesModule } from './interfaces';
import { neighboursModule } from './neighbours';
import { portChannelsModule } from './portChannels';
import { switchportsModule } from './switchports';
import { transceiversModule } from './transceivers';

export const portModules: NxosModule[] = [
  interfacesModule,
  interfaceStatusModule,
  switchportsModule,
  interfaceAddressesModule,
  portChannelsModule,
  neighboursModule,
  transceiversModule,
];
