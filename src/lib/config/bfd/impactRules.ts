import { t } from '../../i18n/i18n';
import type { Impact } from '../impact';
import { formatInterfaceNames } from '../impactText';
import type { BfdChanges } from './listBfdChanges';
import { type BfdConfig, type BfdNextHop, listMonitoredRoutes } from './schema';

/** Routing protocols also start sessions, so any interface that takes changed timers may have one. */
export function listRetimedInterfaceNames({ interfaces, context }: BfdConfig, changes: BfdChanges): string[] {
  return Object.keys(context.interfaceVrfs).filter(
    (name) =>
      changes.interfaces.some(({ key }) => key === name) ||
      changes.templates.some(({ key }) => key === interfaces[name]?.templateName) ||
      (changes.globalTimers && context.enabledFeatures.includes('bfd') && !interfaces[name]),
  );
}

export function assessTimers(interfaceNames: string[]): Impact[] {
  if (interfaceNames.length === 0) return [];
  return [
    {
      severity: 'warning',
      title: t('routingAreas.bfd.impact.timers', { interfaceNames: formatInterfaceNames(interfaceNames) }),
      detail: t('routingAreas.bfd.impact.timersDetail'),
    },
  ];
}

export function assessAddedNextHop(config: BfdConfig, nextHop: BfdNextHop): Impact {
  const prefixes = listMonitoredRoutes(config, nextHop).map(({ prefix }) => prefix);
  if (prefixes.length === 0) {
    return {
      severity: 'warning',
      title: t('routingAreas.bfd.impact.noRoute'),
      detail: t('routingAreas.bfd.impact.noRouteDetail'),
    };
  }
  return {
    severity: 'danger',
    title: t('routingAreas.bfd.impact.peer', { address: nextHop.nextHop }),
    detail: t('routingAreas.bfd.impact.peerDetail', { prefixes: prefixes.join(', ') }),
  };
}
