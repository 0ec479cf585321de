import { z } from 'zod';
import { CONFIG_AREA_IDS } from '../config/ConfigArea';

export const areaEditsSchema = z.object({
  areaId: z.enum(CONFIG_AREA_IDS),
  edits: z.array(
    z.object({
      section: z.string(),
      key: z.string(),
      before: z.unknown().optional(),
      after: z.unknown().optional(),
    }),
  ),
});

export const changeRequestSchema = z.discriminatedUnion('type', [
  // `before` is what the form was filled from: cached, with masked secrets. `after` holds any typed secret.
  areaEditsSchema.extend({
    type: z.literal('config'),
    /** The change on this switch that the request reverses. */
    undoneRecordId: z.string().optional(),
    /** The change on the vPC peer that the request repeats. */
    peerRecordId: z.string().optional(),
  }),
  z.object({
    type: z.literal('rollback'),
    checkpointName: z.string(),
    /** Set by the result screen, whose offer needs no typed confirmation while it reverts that change alone. */
    isResultOffer: z.boolean().optional(),
  }),
  z.object({ type: z.literal('saveConfig') }),
  z.object({ type: z.literal('deleteFile'), fileName: z.string() }),
  z.object({ type: z.enum(['bouncePort', 'cyclePoe', 'clearCounters']), interfaceName: z.string() }),
]);

/** What the user asked for. prepareChange turns it into a plan against the switch's present state. */
export type ChangeRequest = z.infer<typeof changeRequestSchema>;
export type RequestOfType<Type extends ChangeRequest['type']> = ChangeRequest & { type: Type };
export type ConfigChangeRequest = RequestOfType<'config'>;
export type AreaEdits = z.infer<typeof areaEditsSchema>;
