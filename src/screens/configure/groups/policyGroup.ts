import Gauge from 'lucide-react-native/icons/gauge';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { aclArea } from '../../../lib/config/acl/area';
import { qosArea } from '../../../lib/config/qos/area';
import { t } from '../../../lib/i18n/i18n';
import { AclAreaScreen } from '../../acl/AclAreaScreen';
import { AclDetailScreen } from '../../acl/AclDetailScreen';
import { AclFormScreen } from '../../acl/AclFormScreen';
import { ClassMapFormScreen } from '../../qos/ClassMapFormScreen';
import { PolicyMapFormScreen } from '../../qos/PolicyMapFormScreen';
import { QosAreaScreen } from '../../qos/QosAreaScreen';
import type { AreaGroup } from '../AreaGroup';

export type PolicyRouteParams = {
  AclDetail: { aclName: string };
  AclForm: { aclName?: string };
  ClassMapForm: { className?: string };
  PolicyMapForm: { policyName?: string };
};

export const policyGroup: AreaGroup = {
  title: t('configure.groups.policy'),
  entries: [
    {
      area: aclArea,
      title: t('policyAreas.acl.title'),
      summary: t('policyAreas.acl.summary'),
      icon: ListFilter,
      ListScreen: AclAreaScreen,
    },
    {
      area: qosArea,
      title: t('policyAreas.qos.title'),
      summary: t('policyAreas.qos.summary'),
      icon: Gauge,
      ListScreen: QosAreaScreen,
    },
  ],
  formScreens: {
    AclDetail: AclDetailScreen,
    AclForm: AclFormScreen,
    ClassMapForm: ClassMapFormScreen,
    PolicyMapForm: PolicyMapFormScreen,
  },
};
