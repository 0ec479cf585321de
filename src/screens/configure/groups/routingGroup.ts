import { t } from '../../../lib/i18n/i18n';
import type { AreaGroup } from '../AreaGroup';

export type RoutingRouteParams = Record<never, never>;

export const routingGroup: AreaGroup = { title: t('configure.groups.routing'), entries: [], formScreens: {} };
