import { aaaArea } from '../aaa/area';
import { bootArea } from '../boot/area';
import type { ConfigArea } from '../ConfigArea';
import { loggingArea } from '../logging/area';
import { ntpArea } from '../ntp/area';
import { snmpArea } from '../snmp/area';

export const managementAreas: ConfigArea[] = [aaaArea, snmpArea, ntpArea, loggingArea, bootArea];
