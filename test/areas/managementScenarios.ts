import { methodListScenario, newModelScenario, serverScenarios, userScenario } from './aaaScenarios';
import { loggingScenario } from './loggingScenarios';
import { ntpScenario } from './ntpScenarios';
import type { AreaScenario } from './runAreaScenario';
import { snmpScenario, snmpUserScenarios } from './snmpScenarios';

export const managementScenarios: AreaScenario[] = [
  ntpScenario,
  loggingScenario,
  snmpScenario,
  ...snmpUserScenarios,
  userScenario,
  ...serverScenarios,
  newModelScenario,
  methodListScenario,
];
