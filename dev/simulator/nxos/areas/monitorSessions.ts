import { refuseIf } from '../engine/cliError';
import { getValue, listChildren, matchChildren, type ConfigNode } from '../engine/configTree';
import { getInterfaceName, requireInterfaceNode } from '../engine/interfaceNodes';
import type { ApplyContext, CommandRule, NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';
import { editVlanList } from './editVlanList';
import { SWITCHPORT_RULE } from './switchports';

const SESSION_MODES = ['monitor', 'erspan-source'];
const ORIGIN_KEY = 'monitor erspan origin ip-address';

const SESSION_RULE = {
  mode: 'config',
  key: 'monitor session $1',
  ranges: [[1, 32]],
  isSequenced: true,
  validate({ parent, line, isNegated, values: [sessionId] }) {
    const existingLine = parent.children.get(`monitor session ${sessionId}`)?.text ?? line;
    refuseIf(!isNegated && existingLine !== line, 'ERROR: Session exists with a different type');
  },
} satisfies Partial<CommandRule>;

/** `no` without a direction removes the VLANs in every direction. */
function applySourceVlans(context: ApplyContext): void {
  const {
    isNegated,
    values: [typedList, typedDirection],
  } = context;
  const defaultDirections = isNegated ? ['rx', 'tx', 'both'] : ['both'];
  for (const direction of typedDirection ? [typedDirection] : defaultDirections) {
    editVlanList(context, `source vlan ${direction}`, typedList, {
      isRemoval: isNegated,
      formatLine: (vlanList) => `source vlan ${vlanList} ${direction}`,
    });
  }
}

function findDownReason(state: NxosState, session: ConfigNode, type: string): string | null {
  if (!session.children.has('shut')) return 'Session admin shut';
  if (type === 'erspan-source' && !state.config.children.has(ORIGIN_KEY)) return 'No valid global IP Address';
  const hasDestination =
    session.children.has('destination ip') ||
    readInterfaceStates(state).some(
      ({ name, isUp }) => isUp && session.children.has(`destination interface ${name}`),
    );
  return hasDestination && listChildren(session, 'source ').length > 0 ? null : 'No operational src/dst';
}

function listSessionRows(state: NxosState): object[] {
  return matchChildren(state.config, /^monitor session (\d+)(?: type (\S+))?$/).map(
    ({ node, values: [sessionId, type] }) => {
      const downReason = findDownReason(state, node, type);
      return {
        session_number: sessionId,
        description: getValue(node, 'description'),
        type: type || 'local',
        state: downReason ? 'down' : 'up',
        state_reason: downReason ?? 'The session is up',
      };
    },
  );
}

export const monitorSessionsModule: NxosModule = {
  section: 'monitor',
  rules: [
    { ...SESSION_RULE, pattern: /^monitor session (\d+)$/, subMode: 'monitor' },
    { ...SESSION_RULE, pattern: /^monitor session (\d+) type erspan-source$/, subMode: 'erspan-source' },
    {
      mode: 'config',
      pattern: /^monitor erspan origin ip-address ([\d.]+) global$/,
      key: ORIGIN_KEY,
      order: 60,
    },
    { ...SWITCHPORT_RULE, pattern: /^switchport monitor$/ },

    { mode: SESSION_MODES, pattern: /^description (.{1,32})$/, key: 'description' },
    { mode: 'erspan-source', pattern: /^erspan-id (\d+)$/, key: 'erspan-id', ranges: [[1, 1023]] },
    { mode: 'erspan-source', pattern: /^vrf (\S+)$/, key: 'vrf' },
    { mode: 'erspan-source', pattern: /^destination ip ([\d.]+)$/, key: 'destination ip' },
    { mode: 'erspan-source', pattern: /^ip ttl (\d+)$/, key: 'ip ttl', ranges: [[1, 255]] },
    {
      mode: SESSION_MODES,
      pattern: /^source interface (\S+)(?: (rx|tx|both))?$/,
      key: 'source interface $1',
      normalize: ({ state, values: [name, direction] }) =>
        `source interface ${getInterfaceName(requireInterfaceNode(state.config, name))} ${direction || 'both'}`,
    },
    {
      mode: SESSION_MODES,
      pattern: /^source vlan ([\d,-]+)(?: (rx|tx|both))?$/,
      key: 'source vlan $2',
      apply: applySourceVlans,
    },
    { mode: SESSION_MODES, pattern: /^filter vlan ([\d,-]+)$/, key: 'filter vlan' },
    {
      mode: 'monitor',
      pattern: /^destination interface (\S+)$/,
      normalize({ state, isNegated, values: [name] }) {
        const port = requireInterfaceNode(state.config, name);
        refuseIf(
          !isNegated && !port.children.has('switchport monitor'),
          'ERROR: Interface not in monitor mode',
        );
        return `destination interface ${getInterfaceName(port)}`;
      },
    },
    { mode: SESSION_MODES, pattern: /^shut$/, isOnByDefault: true },
  ],
  showCommands: [
    {
      pattern: /^show monitor session all$/,
      getJson: ({ state }) => createTable('session', listSessionRows(state)),
    },
  ],
};
