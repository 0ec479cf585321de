import { isResponsiveHost } from '../../isResponsiveHost';
import { CliError, INVALID_COMMAND, refuseIf } from '../engine/cliError';
import { type ConfigNode, getValue, listChildren, matchChildren, setChild } from '../engine/configTree';
import type { ApplyContext, NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';

const FEATURE = 'sla sender';

function isScheduled(root: ConfigNode, id: string): boolean {
  return root.children.has(`ip sla schedule ${id}`);
}

/** Settings are typed in the operation's mode and printed below its probe line. */
function applySetting({ state, parent, line, isNegated, values: [keyword, value] }: ApplyContext): void {
  const [probe] = listChildren(parent);
  if (!probe?.rule || !(value || isNegated)) throw new CliError(INVALID_COMMAND);
  refuseIf(
    keyword === 'vrf' && !isNegated && !state.config.children.has(`vrf context ${value}`),
    'ERROR: VRF does not exist',
  );

  const readTimer = (name: string, defaultValue: number) =>
    Number((name === keyword ? !isNegated && value : getValue(probe, name)) || defaultValue);
  const timeoutMs = readTimer('timeout', probe.text.startsWith('tcp-connect') ? 60_000 : 5000);
  refuseIf(timeoutMs < readTimer('threshold', 5000), 'ERROR: timeout value is less than threshold');
  refuseIf(
    timeoutMs > readTimer('frequency', 60) * 1000,
    'ERROR: Cannot set Frequency to be less than Timeout',
  );
  if (isNegated) probe.children.delete(keyword);
  else setChild(probe, probe.rule, keyword, line);
}

function createStatisticsRow(state: NxosState, id: string, probe: ConfigNode | undefined): object {
  const interfaces = readInterfaceStates(state).filter(
    ({ vrfName }) => vrfName === (getValue(probe, 'vrf') ?? 'default'),
  );
  const isReachable = isResponsiveHost(state.definition, interfaces, probe?.text.split(' ')[1] ?? '');
  const hourlyProbeCount = Math.ceil(3600 / Number(getValue(probe, 'frequency') ?? 60));
  const isActive = isScheduled(state.config, id);
  const result = isReachable ? { 'latest-RTT': 1, 'latest-return-code': 1 } : { 'latest-return-code': 4 };
  const formatCount = (isCounted: boolean) => (isActive ? Number(isCounted) * hourlyProbeCount : 'Unknown');
  return {
    index: Number(id),
    'oper-state': isActive ? 'Active' : 'Inactive',
    ...createTable('detail', [
      {
        ...(isActive && result),
        outstring1: `Number of successes: ${formatCount(isReachable)}\n`,
        outstring2: `Number of failures: ${formatCount(!isReachable)}\n`,
      },
    ]),
  };
}

export const ipSlaModule: NxosModule = {
  features: [{ name: FEATURE, internalName: 'sla_sender' }],
  rules: [
    {
      mode: 'config',
      feature: FEATURE,
      pattern: /^ip sla (\d+)$/,
      ranges: [[1, 2147483647]],
      subMode: 'ipSla',
      validate: ({ parent, isNegated, values: [id] }) =>
        refuseIf(
          !isNegated && isScheduled(parent, id),
          'ERROR: Entry already running and cannot be modified',
        ),
      afterApply: ({ parent, values: [id] }) => parent.children.delete(`ip sla schedule ${id}`),
    },
    {
      mode: 'ipSla',
      pattern:
        /^(icmp-echo \S+|(udp-jitter|udp-echo|tcp-connect) \S+ \d+)( (source-ip|source-port|control|num-packets) \S+)*$/,
      validate: ({ parent }) => refuseIf(parent.children.size > 0, INVALID_COMMAND),
    },
    { mode: 'ipSla', pattern: /^(vrf|frequency|timeout|threshold|tos|tag)(?: (\S+))?$/, apply: applySetting },
    {
      mode: 'config',
      feature: FEATURE,
      pattern: /^ip sla schedule (\d+)( life \S+)?( start-time .+)?$/,
      key: 'ip sla schedule $1',
      validate: ({ parent, values: [id] }) =>
        refuseIf(!parent.children.get(`ip sla ${id}`)?.children.size, 'ERROR: Entry not configured'),
      normalize: ({ line }) => line.replace(' life 3600 ', ' '),
    },
    {
      mode: 'config',
      feature: FEATURE,
      pattern: /^track (\d+) ip sla \d+( reachability| state)?$/,
      key: 'track $1',
    },
  ],
  showCommands: [
    {
      pattern: /^show ip sla statistics details$/,
      feature: FEATURE,
      getJson: ({ state }) =>
        createTable(
          'stats',
          matchChildren(state.config, /^ip sla (\d+)$/).map(({ node, values: [id] }) =>
            createStatisticsRow(state, id, listChildren(node)[0]),
          ),
        ),
    },
  ],
};
