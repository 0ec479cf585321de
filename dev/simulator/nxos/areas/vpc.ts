import type { SwitchDefinition } from '../../SwitchDefinition';
import { refuseIf } from '../engine/cliError';
import { listInterfaceNodes } from '../engine/interfaceNodes';
import type { NxosModule } from '../engine/NxosModule';
import { findDomainNode, getKeepaliveStatus, getVpcStatus } from './vpcStatus';

function listInitialCommands({ vpc, host, interfaces }: SwitchDefinition): string[] {
  if (!vpc) return [];
  return [
    'feature vpc',
    `vpc domain ${vpc.domainId}`,
    `role priority ${vpc.role === 'primary' ? 100 : 200}`,
    `peer-keepalive destination ${vpc.peerAddress} source ${host}`,
    'peer-gateway',
    'auto-recovery',
    `interface ${vpc.peerLinkName}`,
    'spanning-tree port type network',
    'vpc peer-link',
    ...interfaces.flatMap(({ name, vpcId }) => (vpcId ? [`interface ${name}`, `vpc ${vpcId}`] : [])),
  ];
}

export const vpcModule: NxosModule = {
  section: 'vpc',
  features: [{ name: 'vpc' }],
  rules: [
    {
      mode: 'config',
      pattern: /^vpc domain (\d+)$/,
      feature: 'vpc',
      ranges: [[1, 1000]],
      subMode: 'vpcDomain',
      validate({ parent, line }) {
        refuseIf((findDomainNode(parent)?.text ?? line) !== line, 'ERROR: Domain id is already configured');
      },
    },
    { mode: 'vpcDomain', pattern: /^peer-switch$/ },
    {
      mode: 'vpcDomain',
      pattern: /^role priority (\d+)$/,
      key: 'role priority',
      ranges: [[1, 65_535]],
      defaultLine: 'role priority 32667',
    },
    {
      mode: 'vpcDomain',
      pattern: /^peer-keepalive destination \S+(?: source \S+)?(?: vrf \S+)?$/,
      key: 'peer-keepalive',
      normalize: ({ line }) => line.replace(/ vrf management$/, ''),
    },
    { mode: 'vpcDomain', pattern: /^peer-gateway$/ },
    { mode: 'vpcDomain', pattern: /^auto-recovery$/ },
    {
      mode: 'interface',
      interfaceTypes: ['port-channel'],
      layer: 'switched',
      pattern: /^vpc (?:peer-link|(\d+))$/,
      key: 'vpc',
      feature: 'vpc',
      ranges: [[1, 4096]],
      order: 85,
      validate({ state: { config }, parent, line, isNegated }) {
        if (isNegated) return;
        refuseIf(!findDomainNode(config), 'ERROR: vPC domain is not configured');
        const isInUse = listInterfaceNodes(config).some(
          (node) => node !== parent && node.children.get('vpc')?.text === line,
        );
        refuseIf(isInUse, `ERROR: ${line} is already configured on another port-channel`);
      },
    },
  ],
  showCommands: [
    { pattern: /^show vpc(?: brief)?$/, feature: 'vpc', getJson: ({ state }) => getVpcStatus(state) },
    {
      pattern: /^show vpc peer-keepalive$/,
      feature: 'vpc',
      getJson: ({ state }) => getKeepaliveStatus(state),
    },
  ],
  createInitialConfig: listInitialCommands,
};
