import { SHA256 } from 'crypto-es';
import { refuseIf } from '../engine/cliError';
import { listChildren, matchCaptures, matchChildren } from '../engine/configTree';
import type { ApplyContext, CommandRule, NxosModule, RuleContext } from '../engine/NxosModule';

const SERVER_OPTION_NAMES = {
  tacacs: ['port', 'timeout'],
  radius: ['auth-port', 'acct-port', 'timeout', 'retransmit'],
};

/** A repeated command changes only the options that it names, and `no` with options removes only those. */
function createServerRule(protocol: keyof typeof SERVER_OPTION_NAMES): CommandRule {
  const optionPatterns = SERVER_OPTION_NAMES[protocol].map((name) => `( ${name} \\d+)?`);
  const flags = protocol === 'radius' ? ' authentication accounting' : '';
  // The flags follow the ports.
  optionPatterns.splice(2, 0, `(${flags})?`);
  const pattern = new RegExp(`^${protocol}-server host (\\S+)( key [07] \\S+)?${optionPatterns.join('')}$`);
  return {
    mode: 'config',
    pattern,
    key: `${protocol}-server host $1`,
    feature: protocol === 'tacacs' ? 'tacacs+' : undefined,
    normalize: ({ line }) =>
      line.replace(
        / key 0 (\S+)/,
        (_, key: string) => ` key 7 "${SHA256(key).toString().slice(0, key.length)}"`,
      ),
    apply({ parent, line, isNegated, storeLine }) {
      const [host, ...typedOptions] = matchCaptures(pattern, line) ?? [];
      const key = `${protocol}-server host ${host}`;
      if (isNegated && line === key) return void parent.children.delete(key);
      const [, ...storedOptions] =
        matchCaptures(pattern, parent.children.get(key)?.text ?? key + flags) ?? [];
      const options = storedOptions.map((stored, index) =>
        isNegated && typedOptions[index] ? '' : typedOptions[index] || stored,
      );
      storeLine(key + options.join(''));
    },
  };
}

/** Members are printed in the order in which they were added. */
function applyMember({ state, parent, line, isNegated, storeLine, values: [host] }: ApplyContext): void {
  if (isNegated) return void parent.children.delete(line);
  const protocol = parent.text.startsWith('aaa group server radius') ? 'radius' : 'tacacs';
  refuseIf(
    !state.config.children.has(`${protocol}-server host ${host}`),
    `ERROR: specified ${protocol} server not found`,
  );
  if (parent.children.has(line)) return;
  const lastMember = listChildren(parent, 'server ').at(-1);
  storeLine(line);
  const member = parent.children.get(line);
  if (member && lastMember) member.sortKey = `${lastMember.sortKey}+`;
}

function validateMethodList({ parent, values: [, methods] }: RuleContext): void {
  const groupNames = matchChildren(parent, /^aaa group server \S+ (\S+)$/).map(({ values: [name] }) => name);
  const knownWords = ['group', 'radius', 'local', 'none', ...groupNames];
  refuseIf(!methods.split(' ').every((word) => knownWords.includes(word)), 'ERROR: server group not found');
}

export const aaaModule: NxosModule = {
  section: 'aaaServers',
  features: [{ name: 'tacacs+', internalName: 'tacacs' }],
  rules: [
    createServerRule('tacacs'),
    createServerRule('radius'),
    { mode: 'config', pattern: /^aaa group server tacacs\+ (\S+)$/, feature: 'tacacs+', subMode: 'aaaGroup' },
    { mode: 'config', pattern: /^aaa group server radius (\S+)$/, subMode: 'aaaGroup' },
    { mode: 'aaaGroup', pattern: /^server (\S+)$/, apply: applyMember },
    { mode: 'aaaGroup', pattern: /^deadtime (\d+)$/, key: () => 'deadtime' },
    { mode: 'aaaGroup', pattern: /^use-vrf (\S+)$/, key: () => 'use-vrf' },
    { mode: 'aaaGroup', pattern: /^source-interface (\S+)$/, key: 'source-interface' },
    {
      mode: 'config',
      section: 'aaa',
      pattern: /^aaa authentication login (default|console) (local|none|group .+)$/,
      key: 'aaa authentication login $1',
      defaultLine: 'aaa authentication login default local',
      validate: validateMethodList,
    },
    {
      mode: 'config',
      section: 'aaa',
      pattern: /^aaa authentication login (default|console) fallback error local$/,
      isOnByDefault: true,
    },
  ],
};
