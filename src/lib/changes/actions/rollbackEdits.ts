import { planAreaChange, readAreaConfig } from '../../config/areaAccess';
import type { ConfigAreaId } from '../../config/ConfigArea';
import { getConfigArea } from '../../config/configAreas';
import { listConfigEdits } from '../../config/configEdits';
import { vlanArea } from '../../config/vlan/area';
import type { Operation } from '../../drivers/operation';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { maskSecrets } from '../../model/secret';
import type { AreaEdits } from '../ChangeRequest';
import { diffConfigLines } from '../config/diffConfigLines';
import { getConfigObject, rebaseEdits } from '../config/rebaseEdits';
import type { DiffLine } from '../history/ChangeRecord';
import { readOptional } from '../readOptional';
import { getObjectPath, listAreaEdits, listAreaIds, type RollbackEffect } from './rollbackHistory';

type AreaPrediction = AreaEdits & { diffLines: DiffLine[] };

async function predictAreaEdits(
  driver: SwitchDriver,
  effect: RollbackEffect,
  areaId: ConfigAreaId,
): Promise<AreaPrediction> {
  const area = getConfigArea(areaId);
  const currentConfig = maskSecrets(await readAreaConfig(area, driver));
  // Undoing from newest to oldest and then redoing from oldest to newest leaves each object's value at the checkpoint.
  const steps = [
    ...listAreaEdits(effect.revertedRecords, areaId).map((edit) => ({ ...edit, after: edit.before })),
    ...listAreaEdits(effect.restoredRecords, areaId).reverse(),
  ];
  const lastSteps = new Map(
    steps.map((step) => [getObjectPath(step), { ...step, before: getConfigObject(currentConfig, step) }]),
  );
  const { desiredConfig } = rebaseEdits(area, currentConfig, [...lastSteps.values()]);
  return {
    areaId,
    edits: listConfigEdits(currentConfig, desiredConfig),
    diffLines: diffConfigLines(area.formatConfig(currentConfig), area.formatConfig(desiredConfig)),
  };
}

/** What a rollback should do to the objects that this install has changed, in the areas that can be read. */
export async function predictRollbackEdits(
  driver: SwitchDriver,
  effect: RollbackEffect,
): Promise<AreaPrediction[]> {
  const areaIds = listAreaIds([...effect.revertedRecords, ...effect.restoredRecords]);
  const predictions = await Promise.all(
    areaIds.map((areaId) => readOptional(predictAreaEdits(driver, effect, areaId))),
  );
  return predictions.flatMap((prediction) => (prediction?.edits.length ? [prediction] : []));
}

/** A VTP server keeps its VLANs in vlan.dat, which a checkpoint does not contain. */
export async function planVtpOperations(
  driver: SwitchDriver,
  expectedEdits: AreaEdits[],
): Promise<Operation[]> {
  const vlanEdits = expectedEdits.find(({ areaId }) => areaId === 'vlan')?.edits;
  if (!vlanEdits) return [];
  const currentConfig = await readAreaConfig(vlanArea, driver);
  const { vtpMode } = currentConfig.context;
  if (vtpMode !== 'server' && vtpMode !== null) return [];
  return planAreaChange<object>(
    vlanArea,
    driver,
    currentConfig,
    rebaseEdits(vlanArea, currentConfig, vlanEdits).desiredConfig,
  );
}
