import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { Impact, LiveState } from '../impact';
import { createImpact } from '../shared/findings';
import { assessActivePorts } from '../vlan/impactRules';
import type { SpanConfig } from './schema';

/** Learned addresses or a neighbour show that the port carries traffic; a link alone can be the analyser's. */
export function assessDestination(interfaceName: string, { macEntries, neighbours }: LiveState): Impact {
  const title = t('layer2Areas.span.impact.destination', {
    portName: abbreviateInterfaceName(interfaceName),
  });
  const neighbour = neighbours?.find(({ localInterfaceName }) => localInterfaceName === interfaceName);
  if (neighbour) {
    return {
      severity: 'danger',
      title,
      detail: t('layer2Areas.span.impact.neighbour', { deviceName: neighbour.deviceName }),
    };
  }
  if (!macEntries) return { severity: 'danger', title, detail: t('layer2Areas.span.impact.usageUnknown') };
  const count = macEntries.filter((entry) => entry.interfaceName === interfaceName).length;
  return count > 0
    ? { severity: 'danger', title, detail: t('layer2Areas.span.impact.macCount', { count }) }
    : { severity: 'warning', title, detail: t('layer2Areas.span.impact.unused') };
}

/** Access ports stop forwarding when their VLAN becomes an RSPAN VLAN. */
export function assessRemoteVlan(vlanId: number, liveState: LiveState): Impact[] {
  const portImpacts = assessActivePorts(vlanId, liveState);
  return [
    createImpact(portImpacts.length > 0 ? 'danger' : 'warning', 'layer2Areas.span.impact.remoteVlan', {
      vlanId,
    }),
    ...portImpacts,
  ];
}

export function assessOriginAddress({ settings }: SpanConfig, desiredConfig: SpanConfig): Impact[] {
  const { originAddress } = settings;
  if (originAddress === null || originAddress === desiredConfig.settings.originAddress) return [];
  return [createImpact('warning', 'layer2Areas.span.impact.origin', { originAddress })];
}
