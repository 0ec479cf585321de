import { refuseIf } from '../engine/cliError';
import { getValue, matchChildren, removeDescendants } from '../engine/configTree';
import type { NxosModule } from '../engine/NxosModule';
import { joinLines } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';
import { SWITCHPORT_RULE } from './switchports';

const FEX_PATTERN = /^fex (\d+)$/;

/** Whatever is cabled to a fabric port answers as an extender. It has no host ports. */
function formatExtenders(state: NxosState): string {
  const ports = readInterfaceStates(state).filter(({ link }) => link);
  const rows = matchChildren(state.config, FEX_PATTERN).flatMap(({ node, values: [fexId] }) => {
    const fabricPorts = ports.filter((port) => getValue(port.node, 'fex associate') === fexId);
    if (fabricPorts.length === 0) return [];
    const description = getValue(node, 'description')?.slice(1, -1) ?? '';
    const status = fabricPorts.some(({ isUp }) => isUp) ? 'Online' : 'Offline';
    return `${fexId} ${description.padStart(14)} ${status.padStart(21)}   N2K-C2248TP-E-1GE   SSI00000${fexId}`;
  });
  if (rows.length === 0) return '';
  return joinLines([
    '  FEX         FEX           FEX                       FEX',
    'Number    Description      State            Model            Serial',
    '-'.repeat(72),
    ...rows,
  ]);
}

export const fexModule: NxosModule = {
  section: 'fex',
  rules: [
    { mode: 'config', pattern: /^install feature-set fex$/, section: 'system' },
    {
      mode: 'config',
      pattern: /^feature-set fex$/,
      section: 'system',
      validate: ({ parent }) =>
        refuseIf(!parent.children.has('install feature-set fex'), 'ERROR: feature set is not installed'),
      afterApply({ parent, isNegated }) {
        if (isNegated) removeDescendants(parent, ({ rule }) => rule?.feature === 'fex');
      },
    },
    {
      mode: 'config',
      pattern: FEX_PATTERN,
      feature: 'fex',
      ranges: [[100, 199]],
      subMode: 'fex',
      apply({ parent, line, isNegated, storeLine, runCommand }) {
        if (isNegated) parent.children.delete(line);
        if (isNegated || parent.children.has(line)) return;
        storeLine(line);
        // The switch prints these defaults.
        [line, 'pinning max-links 1', 'no description'].forEach(runCommand);
      },
    },
    { mode: 'fex', pattern: /^pinning max-links (\d)$/, key: 'pinning max-links', ranges: [[1, 8]] },
    {
      mode: 'fex',
      pattern: /^description (.{1,20})$/,
      key: 'description',
      apply({ parent, isNegated, storeLine, values: [description] }) {
        storeLine(`description "${isNegated ? parent.text.replace('fex ', 'FEX0') : description}"`);
      },
    },
    { mode: 'fex', pattern: /^serial (\S+)$/, key: 'serial' },
    {
      ...SWITCHPORT_RULE,
      pattern: /^switchport mode fex-fabric$/,
      key: 'switchport mode',
      feature: 'fex',
      order: 9,
    },
    {
      ...SWITCHPORT_RULE,
      pattern: /^fex associate (\d+)$/,
      key: 'fex associate',
      feature: 'fex',
      ranges: [[100, 199]],
      validate: ({ parent }) =>
        refuseIf(
          getValue(parent, 'switchport mode') !== 'fex-fabric',
          'ERROR: the interface is not in fex-fabric mode',
        ),
    },
  ],
  showCommands: [{ pattern: /^show fex$/, feature: 'fex', getText: ({ state }) => formatExtenders(state) }],
};
