import { t } from '../../../lib/i18n/i18n';
import type { AreaGroup } from '../AreaGroup';

export type PolicyRouteParams = Record<never, never>;

export const policyGroup: AreaGroup = { title: t('configure.groups.policy'), entries: [], formScreens: {} };
