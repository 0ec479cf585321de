import { t } from '../../../lib/i18n/i18n';
import type { AreaGroup } from '../AreaGroup';

export type FabricRouteParams = Record<never, never>;

export const fabricGroup: AreaGroup = { title: t('configure.groups.fabric'), entries: [], formScreens: {} };
