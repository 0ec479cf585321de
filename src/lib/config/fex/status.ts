import { createShapeError, readNumber } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { captureReadResult } from '../../model/readResult';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';

export interface ExtenderStatus {
  /** null for an extender that is cabled to a fabric port without an association. */
  fexId: number | null;
  /** In the switch's words, such as `Image Download`. */
  state: string;
  isOnline: boolean;
  model: string | null;
  serial: string | null;
}

/** Descriptions and states contain spaces, so the state is the last column before the optional model and serial. */
const ROW_PATTERN = /^(\d+|-{2,4})\s+(.+?)(?:\s+(N\dK-\S+)\s+(\S+))?$/;

export function parseExtenderStatuses(text: string): ExtenderStatus[] {
  if (text.trim() !== '' && !/Number\s+Description\s+State/.test(text))
    throw createShapeError('The show fex output', 'a table');
  return text.split('\n').flatMap((line) => {
    const [, fexId, columns, model = null, serial = null] = ROW_PATTERN.exec(line.trim()) ?? [];
    const state = columns?.split(/\s{2,}/).at(-1);
    return state ? [{ fexId: readNumber(fexId), state, isOnline: state === 'Online', model, serial }] : [];
  });
}

export async function readExtenderStatuses(driver: SwitchDriver): Promise<ExtenderStatus[]> {
  if (driver.platform !== 'nxos') return [];
  const { data, error } = await captureReadResult(() => driver.configReader.readText(['show fex']));
  if (error && error.kind !== 'featureDisabled') throw error;
  return parseExtenderStatuses(data?.[0] ?? '');
}

export function listExtenderProblems(statuses: ExtenderStatus[]): AreaProblem[] {
  return statuses.flatMap(({ fexId, state, isOnline }) =>
    fexId === null || isOnline
      ? []
      : createProblem('critical', 'fabricAreas.fex.problems.offline', { fexId, state }),
  );
}
