import { aclArea } from '../acl/area';
import type { ConfigArea } from '../ConfigArea';
import { qosArea } from '../qos/area';

export const policyAreas: ConfigArea[] = [aclArea, qosArea];
