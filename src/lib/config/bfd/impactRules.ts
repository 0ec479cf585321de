import type { Impact } from '../impact';
import { formatInterfaceNames } from '../impactText';
import { createImpact } from '../shared/findings';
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
    createImpact('warning', 'routingAreas.bfd.impact.timers', {
      interfaceNames: formatInterfaceNames(interfaceNames),
    }),
  ];
}

export function assessAddedNextHop(config: BfdConfig, nextHop: BfdNextHop): Impact {
  const prefixes = listMonitoredRoutes(config, nextHop).map(({ prefix }) => prefix);
  if (prefixes.length === 0) {
    return createImpact('warning', 'routingAreas.bfd.impact.noRoute');
  }
  return createImpact('danger', 'routingAreas.bfd.impact.peer', {
    address: nextHop.nextHop,
    prefixes: prefixes.join(', '),
  });
}
