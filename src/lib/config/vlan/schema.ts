import { z } from 'zod';
import { t } from '../../i18n/i18n';
import type { Vlan } from '../../model/layer2';
import { MAX_VLAN_ID } from '../../model/vlanList';
import {
  createIntegerSchema,
  createOptionalSchema,
  createTextSchema,
  createWordSchema,
} from '../../validation/fieldSchemas';

export const VTP_MODES = ['server', 'client', 'transparent', 'off'] as const;
export type VtpMode = (typeof VTP_MODES)[number];

export interface VlanSettings {
  /** null for the switch's default name, such as `VLAN0030`. */
  name: string | null;
  state: Vlan['state'];
}

export interface VlanConfig {
  /** Keyed by VLAN ID. */
  vlans: Record<string, VlanSettings>;
  context: {
    /** null when the account may not read it. */
    vtpMode: VtpMode | null;
    allowsSpacesInName: boolean;
    /** IDs that the platform reserves by default, as a VLAN list. */
    reservedVlans: string;
    /** IDs whose name and state the platform fixes, as a VLAN list. */
    fixedVlans: string;
    /** IDs that cannot be suspended or shut down, as a VLAN list. */
    alwaysActiveVlans: string;
  };
}

const MAX_NAME_LENGTH = 32;

function getDefaultVlanName(vlanId: number): string {
  return `VLAN${String(vlanId).padStart(4, '0')}`;
}

export function createVlanSettings({ id, name, state }: Pick<Vlan, 'id' | 'name' | 'state'>): VlanSettings {
  return { name: name === getDefaultVlanName(id) ? null : name, state };
}

export function indexVlanSettings(vlans: Vlan[]): VlanConfig['vlans'] {
  return Object.fromEntries(vlans.map((vlan) => [vlan.id, createVlanSettings(vlan)]));
}

/** `editedVlanId` is undefined for a new VLAN. */
export function createVlanFormSchema({ vlans, context }: VlanConfig, editedVlanId: number | undefined) {
  const otherNames = Object.entries(vlans)
    .filter(([id]) => Number(id) !== editedVlanId)
    .map(([, { name }]) => name);
  const nameSchema = context.allowsSpacesInName
    ? createTextSchema(MAX_NAME_LENGTH)
    : createWordSchema(MAX_NAME_LENGTH);

  return z.object({
    id: createIntegerSchema(1, MAX_VLAN_ID).refine(
      (id) => id === editedVlanId || !vlans[id],
      t('vlans.form.idExists'),
    ),
    name: createOptionalSchema(
      nameSchema.refine((name) => !otherNames.includes(name), t('vlans.form.nameExists')),
    ),
    state: z.enum(['active', 'suspended', 'shutdown']),
  });
}
