import type { RoutingPolicy } from '../../lib/config/shared/policyEntries';
import type { PolicyReference } from '../../lib/config/shared/policyReferences';
import { joinDetails } from '../../lib/format/joinDetails';
import { t } from '../../lib/i18n/i18n';
import type { ObjectSummary } from '../configure/ObjectRow';

export function summarizePolicy(
  { name, entries }: RoutingPolicy,
  references: PolicyReference[],
  kindText?: string,
): Omit<ObjectSummary, 'key'> {
  const isUsed = references.some((reference) => reference.name === name);
  return {
    title: name,
    subtitle: joinDetails(
      kindText,
      t('routingAreas.policy.entryCount', { count: Object.keys(entries).length }),
    ),
    pill: isUsed ? { label: t('routingAreas.policy.used'), tone: 'accent' } : null,
  };
}

export function formatEntryTitle(name: string, sequence: number | undefined): string {
  return sequence === undefined
    ? t('routingAreas.policy.newEntryTitle', { name })
    : t('routingAreas.policy.entryTitle', { name, sequence });
}
