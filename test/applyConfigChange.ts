import { applyChange } from '../src/lib/changes/applyChange';
import type { ChangeContext, ChangePlan } from '../src/lib/changes/ChangeDefinition';
import type { ChangeRequest } from '../src/lib/changes/ChangeRequest';
import { prepareChange } from '../src/lib/changes/prepareChange';
import { readAreaConfig } from '../src/lib/config/areaAccess';
import type { ConfigArea } from '../src/lib/config/ConfigArea';
import { listConfigEdits } from '../src/lib/config/configEdits';
import { maskSecrets } from '../src/lib/model/secret';

/** Returns the desired configuration, as a form would. */
type ConfigEditor<Config> = (maskedCurrentConfig: Config) => Config;

export async function prepareConfigChange<Config extends object>(
  { runtime, connection }: ChangeContext,
  area: ConfigArea<Config>,
  editConfig: ConfigEditor<Config>,
): Promise<ChangePlan> {
  const currentConfig = await readAreaConfig(area, connection.driver);
  const edits = listConfigEdits(maskSecrets(currentConfig), editConfig(maskSecrets(currentConfig)));
  return prepareChange(runtime, connection, { type: 'config', areaId: area.id, edits });
}

/** A failed change resolves too, so assert on `record.state`. */
export async function applyPlan({ runtime, connection }: ChangeContext, plan: ChangePlan) {
  const result = await applyChange(runtime, connection, plan);
  if (result.outcome === 'drifted') throw new Error(`The plan "${plan.title}" drifted before it was applied`);
  return { plan, record: result.record };
}

export async function applyConfigChange<Config extends object>(
  context: ChangeContext,
  area: ConfigArea<Config>,
  editConfig: ConfigEditor<Config>,
) {
  return applyPlan(context, await prepareConfigChange(context, area, editConfig));
}

/** Previews and applies any request, such as `{ type: 'rollback', checkpointName: record.checkpointName }`. */
export async function applyRequest(context: ChangeContext, request: ChangeRequest) {
  return applyPlan(context, await prepareChange(context.runtime, context.connection, request));
}
