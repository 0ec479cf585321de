import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import type { ChangeScope } from '../impact';
import { formatChangeTitle, type ObjectChange } from '../objectChanges';
import { formatVxlanConfig } from './formatConfig';
import {
  assessVxlanChange,
  interruptsLayer2Vni,
  interruptsNve,
  interruptsVrf,
  listNewLayer3VlanIds,
  listVxlanChanges,
} from './impactRules';
import { iosxeVxlanPlanner } from './iosxe';
import { nxosVxlanPlanner } from './nxos';
import { isFixedVni, type VniMapping, listVniMappings, NVE_NAME, type VxlanConfig } from './schema';
import { listVxlanProblems, readVxlanStatus } from './status';

/** The VNI and VLAN of each edited object of either layer, keyed by VNI. */
function listMappingChanges(
  currentConfig: VxlanConfig,
  desiredConfig: VxlanConfig,
): ObjectChange<VniMapping>[] {
  const { layer2Changes, vrfChanges } = listVxlanChanges(currentConfig, desiredConfig);
  return [
    ...layer2Changes.map(({ key, before, after }) => ({
      key,
      before: before && { vni: Number(key), vlanId: before.vlanId },
      after: after && { vni: Number(key), vlanId: after.vlanId },
    })),
    ...vrfChanges.map(({ before, after }) => ({
      key: String((before?.layer3Vni ?? after?.layer3Vni)?.vni),
      before: before?.layer3Vni ?? undefined,
      after: after?.layer3Vni ?? undefined,
    })),
  ];
}

function getScope(currentConfig: VxlanConfig, desiredConfig: VxlanConfig): ChangeScope {
  const { nveChanges, layer2Changes, vrfChanges } = listVxlanChanges(currentConfig, desiredConfig);
  const affectsAll = nveChanges.some(interruptsNve);
  // Mapping a VLAN reprograms it, which interrupts it briefly.
  const layer2Vnis = affectsAll
    ? Object.values(currentConfig.layer2Vnis)
    : layer2Changes
        .filter((change) => !change.before?.vlanId || interruptsLayer2Vni(change))
        .map(({ before, after }) => after ?? before);
  const vrfNames = affectsAll
    ? Object.entries(currentConfig.vrfs).flatMap(([vrfName, { layer3Vni }]) => (layer3Vni ? vrfName : []))
    : vrfChanges.filter(interruptsVrf).map(({ key }) => key);
  return {
    vlanIds: [
      ...layer2Vnis.flatMap((layer2Vni) => layer2Vni?.vlanId ?? []),
      ...vrfChanges.flatMap(listNewLayer3VlanIds),
    ],
    routes: vrfNames.map((vrfName) => ({ vrfName, prefix: '0.0.0.0/0' })),
  };
}

function findNveRefusal(
  currentConfig: VxlanConfig,
  { endpoints, layer2Vnis, vrfs, context }: VxlanConfig,
): string | null {
  const currentNve = currentConfig.endpoints[NVE_NAME];
  const hasMembers =
    context.fixedVnis.length > 0 ||
    Object.values(layer2Vnis).some(({ replication }) => replication) ||
    Object.values(vrfs).some(({ layer3Vni }) => layer3Vni);
  if (!currentNve || !hasMembers || currentNve.usesEvpn === endpoints[NVE_NAME]?.usesEvpn) return null;
  return t('fabricAreas.vxlan.refusal.nveInUse');
}

function findMappingRefusal(
  { key, before, after }: ObjectChange<VniMapping>,
  desiredConfig: VxlanConfig,
): string | null {
  const vni = Number(key);
  if (isFixedVni(vni, desiredConfig)) return t('fabricAreas.vxlan.refusal.fixedVni', { vni });
  if (!after || isEqual(before, after)) return null;
  if (before?.vlanId) return t('fabricAreas.vxlan.refusal.remapped', { vni, vlanId: before.vlanId });
  const mappings = listVniMappings(desiredConfig);
  if (mappings.filter((mapping) => mapping.vni === after.vni).length > 1)
    return t('fabricAreas.vxlan.form.vniExists');
  const otherMapping = mappings.find(
    (mapping) => mapping.vlanId === after.vlanId && mapping.vni !== after.vni,
  );
  return otherMapping ? t('fabricAreas.vxlan.refusal.vlanInUse', { vni: otherMapping.vni }) : null;
}

function findPrerequisiteRefusal(currentConfig: VxlanConfig, desiredConfig: VxlanConfig): string | null {
  const { layer2Changes, vrfChanges } = listVxlanChanges(currentConfig, desiredConfig);
  const nve = desiredConfig.endpoints[NVE_NAME];
  if (!nve?.sourceInterfaceName && [...layer2Changes, ...vrfChanges].some(({ after }) => after))
    return t('fabricAreas.vxlan.refusal.noNve');
  for (const { key: vrfName, before, after } of vrfChanges) {
    if (!before) return t('fabricAreas.vxlan.refusal.missingVrf', { vrfName });
    const vlanId = after?.layer3Vni?.vlanId;
    if (vlanId && !before.layer3Vni && currentConfig.context.addressedVlanIds.includes(vlanId))
      return t('fabricAreas.vxlan.refusal.addressedVlan', { vlanId });
  }
  const needsEvpn =
    vrfChanges.some(({ after }) => after?.layer3Vni) ||
    layer2Changes.some(({ after }) => after?.replication?.type === 'bgp');
  return needsEvpn && !nve?.usesEvpn ? t('fabricAreas.vxlan.refusal.noEvpn') : null;
}

export const vxlanArea: ConfigArea<VxlanConfig> = {
  id: 'vxlan',
  nxos: nxosVxlanPlanner,
  iosxe: iosxeVxlanPlanner,
  formatConfig: formatVxlanConfig,

  describeChange(currentConfig, desiredConfig) {
    const { nveChanges, layer2Changes, vrfChanges } = listVxlanChanges(currentConfig, desiredConfig);
    const mappingChanges = listMappingChanges(currentConfig, desiredConfig);
    const objectName = mappingChanges[0]
      ? t('fabricAreas.vxlan.vniName', { vni: mappingChanges[0].key })
      : NVE_NAME;
    return {
      title: formatChangeTitle([...nveChanges, ...mappingChanges], objectName),
      objectName,
      isDestructive:
        nveChanges.some(interruptsNve) ||
        layer2Changes.some(interruptsLayer2Vni) ||
        vrfChanges.some(interruptsVrf),
      scope: getScope(currentConfig, desiredConfig),
    };
  },

  findRefusal(currentConfig, desiredConfig) {
    const refusals = [
      findNveRefusal(currentConfig, desiredConfig),
      findPrerequisiteRefusal(currentConfig, desiredConfig),
      ...listMappingChanges(currentConfig, desiredConfig).map((change) =>
        findMappingRefusal(change, desiredConfig),
      ),
    ];
    return refusals.find(Boolean) ?? null;
  },

  assessImpact: assessVxlanChange,

  async readProblems(driver) {
    const status = await readVxlanStatus(driver);
    return status ? listVxlanProblems(status) : [];
  },
};
