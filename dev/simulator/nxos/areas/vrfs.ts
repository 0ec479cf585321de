import { refuseIf } from '../engine/cliError';
import { getValue, matchChildren, type ConfigNode } from '../engine/configTree';
import type { NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';

const VRF_PATTERN = /^vrf context (\S{1,32})$/;

function listVrfNames(root: ConfigNode): string[] {
  return [
    ...new Set(['default', 'management', ...matchChildren(root, VRF_PATTERN).map(({ values }) => values[0])]),
  ];
}

/** Resolves the argument of a show command's `vrf` option: a name, `all`, or empty for the default VRF. */
export function selectVrfNames(root: ConfigNode, argument: string): string[] {
  const vrfNames = listVrfNames(root);
  if (argument === 'all') return vrfNames;
  refuseIf(argument && !vrfNames.includes(argument), `ERROR: VRF ${argument} does not exist`);
  return [argument || 'default'];
}

/** The default VRF's commands are at the top level. */
export function getVrfNode(root: ConfigNode, vrfName: string): ConfigNode | undefined {
  return vrfName === 'default' ? root : root.children.get(`vrf context ${vrfName}`);
}

export const vrfsModule: NxosModule = {
  section: 'vrfs',
  rules: [
    {
      mode: 'config',
      pattern: VRF_PATTERN,
      subMode: 'vrf',
      validate({ isNegated, values: [name] }) {
        refuseIf(
          name === 'default' || (isNegated && name === 'management'),
          `ERROR: VRF ${name} is reserved`,
        );
      },
    },
    { mode: 'vrf', pattern: /^description (.{1,254})$/, key: 'description', order: 1 },
  ],
  showCommands: [
    {
      pattern: /^show vrf(?: all)?(?: detail)?$/,
      getJson: ({ state: { config } }) =>
        createTable(
          'vrf',
          listVrfNames(config).map((name, index) => ({
            vrf_name: name,
            vrf_id: index + 1,
            vrf_state: 'Up',
            rd: getValue(getVrfNode(config, name), 'rd') ?? '0:0',
            vni: getValue(getVrfNode(config, name), 'vni') ?? '0',
          })),
        ),
    },
    {
      pattern: /^show vrf interface$/,
      getJson({ state }) {
        const vrfNames = listVrfNames(state.config);
        const ports = readInterfaceStates(state).filter(({ mode }) => mode === 'routed');
        return createTable(
          'if',
          ports.map(({ name, vrfName }) => ({
            if_name: name,
            vrf_name: vrfName,
            vrf_id: vrfNames.indexOf(vrfName) + 1,
            soo: '--',
          })),
        );
      },
    },
  ],
  createInitialConfig: ({ interfaces, routes }) =>
    ['management', ...[...interfaces, ...routes].map(({ vrfName }) => vrfName)]
      .filter((vrfName) => vrfName && vrfName !== 'default')
      .map((vrfName) => `vrf context ${vrfName}`),
};
