import { refuseIf } from '../engine/cliError';
import { listChildren } from '../engine/configTree';
import { listInterfaceNodes } from '../engine/interfaceNodes';
import type { NxosModule, RuleContext } from '../engine/NxosModule';
import { refuseOnChannelMember } from './accessLists';

function validateClassMap({ state, values: [name], isNegated }: RuleContext): void {
  const isUsed = listChildren(state.config, 'policy-map ').some(({ children }) =>
    children.has(`class ${name}`),
  );
  refuseIf(isNegated && isUsed, 'ERROR: Class-map is in use by a policy-map');
}

function validatePolicyMap({ state, values: [name], isNegated }: RuleContext): void {
  const isAttached = listInterfaceNodes(state.config).some(({ children }) =>
    children.has(`service-policy type qos input ${name}`),
  );
  refuseIf(isNegated && isAttached, 'ERROR: Policy-map is attached to an interface');
}

function validateClass({ state, values: [name] }: RuleContext): void {
  const isDefined = name === 'class-default' || state.config.children.has(`class-map ${name}`);
  refuseIf(!isDefined, 'ERROR: Class-map does not exist');
}

function validateServicePolicy(context: RuleContext): void {
  const {
    state,
    parent,
    values: [direction, name],
    isNegated,
  } = context;
  refuseOnChannelMember(context);
  refuseIf(direction === 'output', 'ERROR: Policy is not supported in output direction');
  refuseIf(!state.config.children.has(`policy-map type qos ${name}`), 'ERROR: Policy-map does not exist');
  refuseIf(
    !isNegated && listChildren(parent, 'service-policy type qos ').length > 0,
    'ERROR: A policy is already attached',
  );
}

export const qosModule: NxosModule = {
  section: 'qos',
  rules: [
    {
      mode: 'config',
      pattern: /^class-map type qos match-(?:any|all) ([\w-]{1,40})$/,
      noPattern: /^class-map type qos (\S+)$/,
      key: 'class-map $1',
      subMode: 'class-map',
      validate: validateClassMap,
    },
    { mode: 'class-map', pattern: /^match (?:dscp|cos|precedence|ip rtp) [\d,-]+$/ },
    { mode: 'class-map', pattern: /^match access-group name \S+$/ },
    {
      mode: 'config',
      pattern: /^policy-map type qos ([\w-]{1,40})$/,
      subMode: 'policy-map',
      validate: validatePolicyMap,
    },
    {
      mode: 'policy-map',
      pattern: /^class (\S+)$/,
      subMode: 'policy-class',
      validate: validateClass,
      // Classes print in the order of their creation, with the default class last.
      afterApply({ parent }) {
        Array.from(parent.children.values()).forEach((node, index) => {
          node.sortKey = node.key === 'class class-default' ? 'last' : String(index).padStart(4, '0');
        });
      },
    },
    { mode: 'policy-class', pattern: /^set (dscp) (\d+)$/, key: 'set $1', ranges: [null, [0, 63]] },
    {
      mode: 'policy-class',
      pattern: /^set (cos|qos-group|precedence) (\d+)$/,
      key: 'set $1',
      ranges: [null, [0, 7]],
    },
    {
      mode: 'policy-class',
      pattern: /^(police) cir (\d+ [kmg]?bps|percent \d+)( bc \d+ ms)? conform transmit violate drop$/,
      key: '$1',
      normalize: ({ values: [, rate, burst] }) =>
        `police cir ${rate}${burst || ' bc 200 ms'} conform transmit violate drop`,
    },
    {
      mode: 'interface',
      pattern: /^service-policy type qos (input|output) (\S+)$/,
      interfaceTypes: ['Ethernet', 'port-channel'],
      validate: validateServicePolicy,
    },
  ],
};
