import { applyInterfaceEdit } from '../../src/lib/config/interface/applyInterfaceEdit';
import { interfaceArea } from '../../src/lib/config/interface/area';
import { createInterfaceConfig } from '../../src/lib/config/interface/editableFields';
import type { InterfaceEdit } from '../../src/lib/config/interface/formSchema';
import {
  type ConfiguredInterface,
  DEFAULT_SETTINGS,
  type InterfaceConfig,
  type InterfaceSettings,
} from '../../src/lib/config/interface/schema';
import { prepareConfigChange } from '../applyConfigChange';
import type { TestConnection } from '../createTestEnvironment';

/** An enabled access port in VLAN 1, unless `settings` says otherwise. */
export function buildPort(
  name: string,
  settings: Partial<InterfaceSettings> = {},
  details: Partial<ConfiguredInterface> = {},
): ConfiguredInterface {
  return {
    name,
    settings: { ...DEFAULT_SETTINGS, mode: 'access', ...settings },
    channel: null,
    isVpc: false,
    addressTexts: {},
    unmodelledLines: [],
    ...details,
  };
}

export function buildInterfaceConfig(
  ports: ConfiguredInterface[],
  context: Partial<InterfaceConfig['context']> = {},
): InterfaceConfig {
  return createInterfaceConfig(ports, {
    poePortNames: ports.map(({ name }) => name).filter((name) => name.startsWith('Gigabit')),
    speedsMbps: [],
    isSpeedChannelWide: true,
    voiceVlanEnablesEdge: false,
    minMtu: 576,
    defaultMtu: 1500,
    enabledFeatures: [],
    legacyVrfNames: [],
    ...context,
  });
}

export function prepareInterfaceEdit(
  testConnection: TestConnection,
  interfaceNames: string[],
  edit: InterfaceEdit,
) {
  return prepareConfigChange(testConnection, interfaceArea, (config) =>
    applyInterfaceEdit(config, interfaceNames, edit),
  );
}
