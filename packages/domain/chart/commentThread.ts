import type { DayComment } from "./dayRecords";

type Written = Pick<DayComment, "text" | "updatedAt" | "authorId">;

export type CommentThread<Comment> = {
  /** The day's comment, or null if there is none or it was cleared. */
  current: Comment | null;
  /** What a later comment replaced and does not contain, newest first. */
  earlier: Comment[];
};

/** Takes each author's comment on one chart and day. */
export function commentThread<Comment extends Written>(
  comments: Comment[],
): CommentThread<Comment> {
  const [latest, ...replaced] = [...comments].sort(latestFirst);
  if (!latest) return { current: null, earlier: [] };
  return {
    current: latest.text === "" ? null : latest,
    earlier: replaced.filter((comment) => !latest.text.includes(comment.text)),
  };
}

// The author's id settles a tie, so that every phone picks the same comment.
function latestFirst(a: Written, b: Written): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1;
  return a.authorId > b.authorId ? -1 : 1;
}
