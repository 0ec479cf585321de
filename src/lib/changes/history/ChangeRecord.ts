import { z } from 'zod';
import { CONFIG_AREA_IDS } from '../../config/ConfigArea';
import { areaEditsSchema, changeRequestSchema } from '../ChangeRequest';

export const MAX_NOTE_LENGTH = 200;

const stateSchema = z.enum([
  'checkpointing',
  'applying',
  'verifying',
  'applied',
  'failed',
  'outcomeUnknown',
  'rolledBack',
]);
const diffLineSchema = z.object({ kind: z.enum(['added', 'removed', 'context']), text: z.string() });
const readBackSchema = z.enum(['matches', 'unchanged', 'differs', 'unverifiable']);

/** Every secret in a record is masked. Times are epoch milliseconds on the phone's clock. */
export const changeRecordSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  /** Orders one switch's records, which a clock that can be set back would not. */
  sequence: z.int(),
  createdAt: z.number(),
  /** `host:port` at the time, since a profile can be pointed at another switch. */
  endpoint: z.string(),
  username: z.string(),
  area: z.enum([...CONFIG_AREA_IDS, 'save', 'rollback']),
  title: z.string(),
  note: z.string(),
  isDestructive: z.boolean(),
  /** A configuration request is stored without its edits; `expectedEdits` has them as they were planned. */
  request: changeRequestSchema,
  expectedEdits: z.array(areaEditsSchema),
  evidence: z.unknown().optional(),
  operationTexts: z.array(z.string()),
  diffLines: z.array(diffLineSchema),
  state: stateSchema,
  /** The state to return to if a rollback to a later checkpoint restores the change. */
  stateBeforeRollback: stateSchema.nullable(),
  /** Set once the switch has listed the checkpoint. */
  checkpointName: z.string().nullable(),
  /** null until the write starts. It is `lost` from then until a reply arrives. */
  reply: z.enum(['accepted', 'refused', 'lost']).nullable(),
  appliedCount: z.int(),
  /** Until this time, the switch may still be carrying out the write. */
  settlesAt: z.number(),
  finishedAt: z.number().nullable(),
  /** null while the switch has not been read. */
  readBack: readBackSchema.nullable(),
  loginCheck: z.enum(['accepted', 'passwordUpdated', 'refused', 'unknown']).nullable(),
  error: z.object({ title: z.string(), detail: z.string(), switchMessage: z.string().nullable() }).nullable(),
});

export type ChangeRecord = z.infer<typeof changeRecordSchema>;
export type DiffLine = z.infer<typeof diffLineSchema>;
/** The switch is as desired, as before, neither, or cannot show the difference (a write-only secret). */
export type ReadBack = z.infer<typeof readBackSchema>;

export function mayHaveChangedSwitch({ reply, readBack, state, stateBeforeRollback }: ChangeRecord): boolean {
  return reply !== null && !((stateBeforeRollback ?? state) === 'failed' && readBack === 'unchanged');
}

/** True while another read could still settle the outcome. */
export function isAwaitingReadBack({ state, readBack }: ChangeRecord): boolean {
  return state === 'outcomeUnknown' && readBack !== 'unverifiable';
}

export function isRunning({ state }: ChangeRecord): boolean {
  return state === 'checkpointing' || state === 'applying' || state === 'verifying';
}
