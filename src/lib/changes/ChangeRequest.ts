import type { ConfigAreaId } from '../config/ConfigArea';
import type { ConfigEdit } from '../config/configEdits';

export interface ConfigChangeRequest {
  type: 'config';
  areaId: ConfigAreaId;
  /** `before` is what the form was filled from: cached, with masked secrets. `after` holds any typed secret. */
  edits: ConfigEdit[];
}

/** What the user asked for. prepareChange turns it into a plan against the switch's present state. */
export type ChangeRequest =
  | ConfigChangeRequest
  | { type: 'rollback'; checkpointName: string }
  | { type: 'saveConfig' }
  | { type: 'deleteFile'; fileName: string }
  | { type: 'bouncePort' | 'cyclePoe' | 'clearCounters'; interfaceName: string };
