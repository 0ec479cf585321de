import { formatBitRate } from '../../format/numbers';
import type { Impact } from '../impact';
import { getObject, type ObjectChange } from '../objectChanges';
import { describeDirections } from '../shared/direction';
import { createImpact } from '../shared/findings';
import { type Attachment, listAttachments, type QosConfig } from './schema';

export function assessPolicers(config: QosConfig, policyName: string): Impact[] {
  const targets = describeDirections(listAttachments(config, policyName));
  const classes = targets ? (getObject(config.policyMaps, policyName)?.classes ?? []) : [];
  return classes
    .filter(({ policeBitsPerSecond }) => policeBitsPerSecond !== null)
    .map(({ className, policeBitsPerSecond }) =>
      createImpact('warning', 'policyAreas.qos.impact.policer', {
        className,
        rate: formatBitRate(policeBitsPerSecond),
        targets,
      }),
    );
}

export function assessDetachments(attachmentChanges: ObjectChange<Attachment>[]): Impact[] {
  const removedAttachments = attachmentChanges.flatMap(({ before }) => before ?? []);
  if (removedAttachments.length === 0) return [];
  const policyNames = [...new Set(removedAttachments.map(({ policyName }) => policyName))].join(', ');
  return [
    createImpact('warning', 'policyAreas.qos.impact.detached', {
      policyNames,
      targets: describeDirections(removedAttachments),
    }),
  ];
}
