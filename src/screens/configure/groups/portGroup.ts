import { t } from '../../../lib/i18n/i18n';
import type { AreaGroup } from '../AreaGroup';

export type PortRouteParams = Record<never, never>;

export const portGroup: AreaGroup = { title: t('configure.groups.ports'), entries: [], formScreens: {} };
