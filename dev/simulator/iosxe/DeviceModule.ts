import type { RequestKind } from '../SimulatedDevice';
import type { SwitchDefinition } from '../SwitchDefinition';
import type { JsonObject } from './datastore/json';
import type { PathSegment } from './datastore/resourcePath';
import type { NodeDeclarations } from './datastore/schema';
import type { DeviceState } from './state/DeviceState';

/** `state` still describes the switch before the change, so `state.config` is the previous configuration. */
export interface ConfigChange {
  state: DeviceState;
  /** The members of `native` after the change. */
  config: JsonObject;
  isRollback: boolean;
}

export interface Rpc {
  getRequestKind(input: JsonObject): RequestKind;
  /** Returns the members of `output`, or undefined for 204. Throws a RestconfError on failure. */
  invokeRpc(state: DeviceState, input: JsonObject): JsonObject | undefined;
}

/** One area of the switch's software. Every member is optional. */
export interface DeviceModule {
  /**
   * Writable subtrees by path below `native`, where `interface/*` is any interface. Everything inside a subtree
   * is accepted and every other path is refused. Several modules may declare nodes of the same subtree.
   */
  subtrees?: NodeDeclarations;
  /** Returns members of `native`, which are merged with those of the other modules. */
  createInitialConfig?(definition: SwitchDefinition): JsonObject;
  /** Throws a RestconfError for what a switch refuses. Runs on every edit of any area, but not on a rollback. */
  validateChange?(change: ConfigChange): void;
  /** Runs once the change is accepted, and on a rollback. It may mutate `change.config`. */
  applySideEffects?(change: ConfigChange): void;
  /**
   * Builders by top-level node, `module:container`. Each list entry must start with its keys, in schema order.
   * Undefined means that the switch lacks the module (404). The requested path is selected from the result.
   */
  operationalData?: Record<string, (state: DeviceState, segments: PathSegment[]) => JsonObject | undefined>;
  /** By `module:rpc`. */
  rpcs?: Record<string, Rpc>;
}
