import { applyTrunkEdit } from './allowedVlans';
import type { InterfaceEdit } from './formSchema';
import { listEditTargets } from './formValues';
import {
  changesLayer,
  DEFAULT_SETTINGS,
  type InterfaceConfig,
  type InterfaceField,
  type InterfaceSettings,
  pickSettings,
  ROUTING_DEFAULTS,
  SWITCHING_DEFAULTS,
} from './schema';

function editSettings(
  before: InterfaceSettings,
  edit: InterfaceEdit,
  fields: InterfaceField[],
  { voiceVlanEnablesEdge }: InterfaceConfig['context'],
): InterfaceSettings {
  const { allowedVlans, poeMode, ...values } = edit;
  const edited = { ...before, ...values };
  if (allowedVlans) edited.allowedVlans = applyTrunkEdit(before.allowedVlans, allowedVlans);
  // A port whose power is already on keeps its allocation, such as `static`.
  if (poeMode && (poeMode === 'never' || before.poeMode === 'never')) edited.poeMode = poeMode;

  const after = { ...before, ...pickSettings(edited, fields) };
  // Stating the switch's side effect shows it in the preview, and lets the read-back match.
  const setsVoiceVlan = after.voiceVlanId !== null && after.voiceVlanId !== before.voiceVlanId;
  if (voiceVlanEnablesEdge && setsVoiceVlan && after.portType === 'default') after.portType = 'edge';
  if (!changesLayer(before, after)) return after;
  return { ...after, ...(after.mode === 'routed' ? SWITCHING_DEFAULTS : ROUTING_DEFAULTS) };
}

/** Applies each edited field to the interfaces that have it, and creates an interface that does not exist. */
export function applyInterfaceEdit(
  config: InterfaceConfig,
  interfaceNames: string[],
  edit: InterfaceEdit,
): InterfaceConfig {
  const interfaces = { ...config.interfaces };
  for (const { name, fields } of listEditTargets(config, interfaceNames, edit.mode)) {
    interfaces[name] = editSettings(interfaces[name] ?? DEFAULT_SETTINGS, edit, fields, config.context);
  }
  return { ...config, interfaces };
}
