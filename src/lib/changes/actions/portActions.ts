import type { ChangeDefinition } from '../ChangeDefinition';
import { clearCountersAction } from './clearCounters';
import { createRestartAction } from './createRestartAction';

export const portActions: ChangeDefinition[] = [
  createRestartAction('bouncePort', 'adminState', 'shutdown'),
  createRestartAction('cyclePoe', 'poeMode', 'never'),
  clearCountersAction,
];
