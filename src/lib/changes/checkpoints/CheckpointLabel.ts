import { z } from 'zod';

export const MAX_LABEL_LENGTH = 64;

/** Metadata of a checkpoint that this install created. The switch stores only the name. */
export const checkpointLabelSchema = z.object({
  /** The checkpoint's name on the switch. */
  id: z.string(),
  profileId: z.string(),
  text: z.string(),
  origin: z.enum(['auto', 'manual']),
  createdAt: z.number(),
  /** The sequence of the first change record that the checkpoint does not contain. */
  sequence: z.int(),
  /** Earlier records that it does not contain either, because they had been rolled back when it was taken. */
  rolledBackSequences: z.array(z.int()),
});

export type CheckpointLabel = z.infer<typeof checkpointLabelSchema>;
