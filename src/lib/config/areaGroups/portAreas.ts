import type { ConfigArea } from '../ConfigArea';
import { interfaceArea } from '../interface/area';
import { portChannelArea } from '../portchannel/area';

export const portAreas: ConfigArea[] = [interfaceArea, portChannelArea];
