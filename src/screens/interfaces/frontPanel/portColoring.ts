import type { MappedPort } from '../../../components/charts/portAppearance';
import { formatSpeed } from '../../../lib/format/numbers';
import { t } from '../../../lib/i18n/i18n';
import type { PoePort, SwitchInterface, Switchport } from '../../../lib/model/interfaces';
import type { OverviewWithHistory } from '../../../lib/model/overviewHistory';
import { getPortHealth } from '../../../lib/model/portHealth';
import { categoryColors, darkColors } from '../../../theme/colors';
import { POE_TONES, PORT_TONES } from '../../shared/portTones';

export const PORT_COLOR_MODES = ['status', 'speed', 'vlan', 'poe', 'utilisation'] as const;
export type PortColorMode = (typeof PORT_COLOR_MODES)[number];

interface ColoringSources {
  overview: OverviewWithHistory;
  switchports?: readonly Switchport[];
  poePorts?: readonly PoePort[];
}

export interface PortColoring {
  ports: MappedPort[];
  legend: (Pick<MappedPort, 'label' | 'tone' | 'color'> & { portCount: number })[];
}

/** Ports with the same `label` share a legend entry; `sortKey` orders the entries. */
type PortCategory = Omit<MappedPort, 'name'> & { sortKey: number };
type PortClassifier = (port: SwitchInterface) => PortCategory;
type ClassifierFactory = (sources: ColoringSources, ports: SwitchInterface[]) => PortClassifier;

/** Greater than any speed in Mbps, VLAN ID or percentage. */
const TRAILING_SORT_KEY = 1e9;

const UTILISATION_BANDS = [
  { name: 'saturated', minPercent: 80, tone: 'danger' },
  { name: 'high', minPercent: 50, tone: 'warning' },
  { name: 'moderate', minPercent: 10, tone: 'success' },
  { name: 'low', minPercent: 0, tone: 'accent' },
] as const;

function getUnknownCategory(): PortCategory {
  return { label: t('common.unknown'), color: darkColors.textMuted, sortKey: 2 * TRAILING_SORT_KEY };
}

const createStatusClassifier: ClassifierFactory =
  ({ overview }) =>
  (port) => {
    const health = getPortHealth(port, overview);
    const sortKey = TRAILING_SORT_KEY + Object.keys(PORT_TONES).indexOf(health);
    return { label: t(`dashboard.portHealth.${health}`), tone: PORT_TONES[health], sortKey };
  };

const createSpeedClassifier: ClassifierFactory = (sources, ports) => {
  const classifyByStatus = createStatusClassifier(sources, ports);
  const linkSpeeds = ports.flatMap(({ status, speedMbps }) =>
    status === 'up' && speedMbps ? speedMbps : [],
  );
  const speeds = [...new Set(linkSpeeds)].sort((left, right) => left - right);
  return (port) => {
    if (port.status !== 'up') return classifyByStatus(port);
    if (!port.speedMbps) return getUnknownCategory();
    const label = formatSpeed(port.speedMbps);
    const color = categoryColors[speeds.indexOf(port.speedMbps)] ?? darkColors.text;
    return { label, glyph: label, color, sortKey: port.speedMbps };
  };
};

function listVlansByPortCount(switchports: readonly Switchport[]): number[] {
  const portCounts = new Map<number, number>();
  for (const { mode, accessVlanId } of switchports) {
    if (mode !== 'trunk' && accessVlanId)
      portCounts.set(accessVlanId, (portCounts.get(accessVlanId) ?? 0) + 1);
  }
  return [...portCounts]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([vlanId]) => vlanId);
}

/** The VLANs with the most ports get a colour each, so that no colour has two meanings. */
const createVlanClassifier: ClassifierFactory = ({ switchports }) => {
  if (!switchports) return getUnknownCategory;
  const switchportsByName = new Map(switchports.map((switchport) => [switchport.interfaceName, switchport]));
  const vlanIds = listVlansByPortCount(switchports);
  return ({ name }) => {
    const switchport = switchportsByName.get(name);
    if (!switchport)
      return { label: t('frontPanel.routed'), tone: 'muted', glyph: 'L3', sortKey: TRAILING_SORT_KEY + 2 };
    if (switchport.mode === 'trunk')
      return {
        label: t('frontPanel.trunk'),
        color: darkColors.text,
        glyph: 'T',
        sortKey: TRAILING_SORT_KEY + 1,
      };
    const vlanId = switchport.accessVlanId;
    const glyph = vlanId?.toString();
    const color = vlanId ? categoryColors[vlanIds.indexOf(vlanId)] : undefined;
    return vlanId && color
      ? { label: t('interfaces.vlan', { vlanId }), color, glyph, sortKey: vlanId }
      : { label: t('frontPanel.otherVlans'), color: darkColors.textMuted, glyph, sortKey: TRAILING_SORT_KEY };
  };
};

const createPoeClassifier: ClassifierFactory = ({ poePorts }) => {
  if (!poePorts) return getUnknownCategory;
  const poePortsByName = new Map(poePorts.map((poePort) => [poePort.interfaceName, poePort]));
  return ({ name }) => {
    // IOS-XE omits the ports that have no powered device.
    const { status = 'off', watts = null } = poePortsByName.get(name) ?? {};
    return {
      label: t(`portDetail.poeStatuses.${status}`),
      tone: POE_TONES[status],
      glyph: status === 'on' && watts !== null ? `${Math.round(watts)}W` : undefined,
      sortKey: Object.keys(POE_TONES).indexOf(status),
    };
  };
};

/** A link saturates in one direction at a time, so the busier direction counts. */
const createUtilisationClassifier: ClassifierFactory = (sources, ports) => {
  const classifyByStatus = createStatusClassifier(sources, ports);
  return (port) => {
    if (port.status !== 'up') return classifyByStatus(port);
    const activity = sources.overview.interfaceHistories[port.name]?.activities.at(-1);
    const rates = [activity?.inBitsPerSecond, activity?.outBitsPerSecond].flatMap((rate) => rate ?? []);
    if (!port.speedMbps || rates.length === 0) return getUnknownCategory();
    const percent = Math.min(100, Math.round((100 * Math.max(...rates)) / (port.speedMbps * 1e6)));
    const band = UTILISATION_BANDS.find(({ minPercent }) => percent >= minPercent) ?? UTILISATION_BANDS[3];
    return {
      label: t(`frontPanel.utilisation.${band.name}`),
      // A fill instead of a tone, whose `!` and `×` mean errors and err-disabled.
      color: darkColors[band.tone],
      glyph: `${percent}%`,
      sortKey: band.minPercent,
    };
  };
};

const CLASSIFIER_FACTORIES: Record<PortColorMode, ClassifierFactory> = {
  status: createStatusClassifier,
  speed: createSpeedClassifier,
  vlan: createVlanClassifier,
  poe: createPoeClassifier,
  utilisation: createUtilisationClassifier,
};

/** Colours the physical ports. The legend lists only the categories that occur. */
export function computePortColoring(mode: PortColorMode, sources: ColoringSources): PortColoring {
  const physicalPorts = (sources.overview.interfaces.data ?? []).filter(({ kind }) => kind === 'physical');
  const classifyPort = CLASSIFIER_FACTORIES[mode](sources, physicalPorts);
  const ports = physicalPorts.map((port) => ({ name: port.name, ...classifyPort(port) }));

  const legendByLabel = new Map<string, PortColoring['legend'][number]>();
  for (const { label, tone, color } of [...ports].sort((left, right) => left.sortKey - right.sortKey)) {
    legendByLabel.set(label, {
      label,
      tone,
      color,
      portCount: (legendByLabel.get(label)?.portCount ?? 0) + 1,
    });
  }
  return { ports, legend: [...legendByLabel.values()] };
}
