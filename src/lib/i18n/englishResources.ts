import { appLock } from './en/appLock';
import { boot } from './en/boot';
import { changes } from './en/changes';
import { checkpoints } from './en/checkpoints';
import { common } from './en/common';
import { components } from './en/components';
import { configure } from './en/configure';
import { connect } from './en/connect';
import { dashboard } from './en/dashboard';
import { diagnostics } from './en/diagnostics';
import { drivers } from './en/drivers';
import { errors } from './en/errors';
import { fabricAreas } from './en/fabricAreas';
import { find } from './en/find';
import { fleet } from './en/fleet';
import { frontPanel } from './en/frontPanel';
import { hardware } from './en/hardware';
import { interfaces } from './en/interfaces';
import { inventory } from './en/inventory';
import { layer2Areas } from './en/layer2Areas';
import { managementAreas } from './en/managementAreas';
import { paywall } from './en/paywall';
import { policyAreas } from './en/policyAreas';
import { portAreas } from './en/portAreas';
import { portDetail } from './en/portDetail';
import { routingAreas } from './en/routingAreas';
import { session } from './en/session';
import { settings } from './en/settings';
import { switches } from './en/switches';
import { sync } from './en/sync';
import { tables } from './en/tables';
import { validation } from './en/validation';
import { vlans } from './en/vlans';

export const englishResources = {
  appLock,
  boot,
  changes,
  checkpoints,
  common,
  components,
  configure,
  connect,
  dashboard,
  diagnostics,
  drivers,
  errors,
  fabricAreas,
  find,
  fleet,
  frontPanel,
  hardware,
  interfaces,
  inventory,
  layer2Areas,
  managementAreas,
  paywall,
  policyAreas,
  portAreas,
  portDetail,
  routingAreas,
  session,
  settings,
  switches,
  sync,
  tables,
  validation,
  vlans,
} as const;
