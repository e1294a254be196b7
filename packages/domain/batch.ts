import { z } from "zod";

import { LIMITS } from "./limits";

/** An upsert stands for `PUT path` with the payload as its body, a delete for `DELETE path`. */
const batchWriteSchema = z.object({
  op: z.enum(["upsert", "delete"]),
  path: z.string(),
  payload: z.unknown().optional(),
});
export type BatchWrite = z.infer<typeof batchWriteSchema>;

export const batchSchema = z.object({
  writes: z
    .array(z.unknown())
    .max(LIMITS.batchWrites, `Send ${LIMITS.batchWrites} writes or fewer.`)
    .pipe(z.array(batchWriteSchema)),
});

/** One result per write, in order, ending at the first that was refused. */
export const batchReplySchema = z.object({
  results: z.array(z.object({ status: z.int(), body: z.unknown() })),
});
export type BatchReply = z.infer<typeof batchReplySchema>;
