import isEqual from 'fast-deep-equal';
import { readAreaConfig } from '../../config/areaAccess';
import { getConfigArea } from '../../config/configAreas';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import type { AreaEdits } from '../ChangeRequest';
import type { ReadBack } from '../history/ChangeRecord';
import { getConfigObject, isEqualIgnoringSecrets } from './rebaseEdits';

/** Reads each area once and compares the touched objects with their masked values before and after. */
export async function readBackEdits(driver: SwitchDriver, expectedEdits: AreaEdits[]): Promise<ReadBack> {
  const objectsByArea = await Promise.all(
    expectedEdits.map(async ({ areaId, edits }) => {
      const config = await readAreaConfig(getConfigArea(areaId), driver);
      return edits.map((edit) => ({ ...edit, actual: getConfigObject(config, edit) }));
    }),
  );
  const objects = objectsByArea.flat();
  if (objects.every(({ actual, after }) => isEqualIgnoringSecrets(actual, after))) {
    const isObservable = objects.length > 0 && objects.every(({ before, after }) => !isEqual(before, after));
    return isObservable ? 'matches' : 'unverifiable';
  }
  return objects.every(({ actual, before }) => isEqualIgnoringSecrets(actual, before))
    ? 'unchanged'
    : 'differs';
}
