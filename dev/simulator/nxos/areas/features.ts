import { CliError, INVALID_COMMAND } from '../engine/cliError';
import { isFeatureEnabled, removeDescendants } from '../engine/configTree';
import type { NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';

export const featuresModule: NxosModule = {
  section: 'features',
  features: [{ name: 'nxapi' }, { name: 'ospf' }, { name: 'bgp' }],
  rules: [
    {
      mode: 'config',
      pattern: /^feature (.+)$/,
      validate(context) {
        const feature = context.state.registry.features.find(({ name }) => name === context.values[0]);
        if (!feature) throw new CliError(INVALID_COMMAND);
        feature.validate?.(context);
      },
      afterApply({ parent, isNegated, values: [name] }) {
        if (isNegated) removeDescendants(parent, ({ rule }) => rule?.feature === name);
      },
    },
  ],
  showCommands: [
    {
      pattern: /^show feature$/,
      getJson: ({ state }) =>
        createTable(
          'cfcFeatureCtrlTable',
          state.registry.features.map(({ name, internalName = name }) => ({
            cfcFeatureCtrlName2: internalName,
            cfcFeatureCtrlInstanceNum2: 1,
            cfcFeatureCtrlOpStatus2: isFeatureEnabled(state.config, name) ? 'enabled' : 'disabled',
          })),
        ),
    },
  ],
  createInitialConfig: ({ routes }) => [
    'feature nxapi',
    ...routes.filter(({ protocol }) => protocol !== 'static').map(({ protocol }) => `feature ${protocol}`),
  ],
};
