import { t } from '../../../lib/i18n/i18n';
import type { AreaGroup } from '../AreaGroup';

export type ManagementRouteParams = Record<never, never>;

export const managementGroup: AreaGroup = {
  title: t('configure.groups.management'),
  entries: [],
  formScreens: {},
};
