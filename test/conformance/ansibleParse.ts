import { createSimulatedNetwork } from '../../dev/simulator/createSimulatedNetwork';
import { runAnsibleTasks } from './ansiblePlaybook';

/**
 * Runs each cisco.nxos resource module with `state: parsed` over its text, all in one playbook:
 * `parseWithAnsible({ nxos_acls: configText })` resolves to `{ nxos_acls: parsedValues }`.
 * Some modules read the platform before parsing, so the playbook connects to a simulated switch.
 */
export async function parseWithAnsible(
  configTextsByModule: Record<string, string>,
): Promise<Record<string, unknown>> {
  const entries = Object.entries(configTextsByModule);
  const tasks = entries.map(([moduleName, configText]) => ({
    [`cisco.nxos.${moduleName}`]: { running_config: `{% raw %}${configText}{% endraw %}`, state: 'parsed' },
  }));
  const results = await runAnsibleTasks(createSimulatedNetwork().getSwitch('dc1-leaf-01'), tasks);
  return Object.fromEntries(entries.map(([moduleName], index) => [moduleName, results[index]?.parsed]));
}
