import { type Day, dayOf } from "@jotwren/domain/days";
import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";

import { type Change, changeSchema, UNSENT_VERSION } from "../change";
import { stampAfter } from "../clock";
import type { LogbookState } from "../logbookTypes";
import { parseInput } from "../problem";
import type { Edit } from "../queue/queueItem";

type Stamped = { updatedAt: string };

/** How things stand when a write's turn comes. */
export type WriteContext = LogbookState & {
  today: Day;
  author: { authorId: string; authorName: string };
  /** The fields of a record that takes the place of the one shown, if any is. */
  stamp(shown?: { updatedAt: string | null }): Stamped & { version: number };
};

export type Draft = {
  student: Edit["student"];
  goalLabel?: string;
  change: Change;
  shown?: Stamped;
};

/** Drafts an edit once every earlier one is shown, then checks and saves it. */
export type Write = (
  draft: (context: WriteContext) => Draft | null,
) => Promise<void>;

export type WriteOptions = {
  store: StoreApi<LogbookState>;
  /** The phone's own clock, which says what day it is. */
  now(): Date;
  /** The best guess at the true time, which says whose edit came last. */
  stampTime(): Date;
  save(edit: Edit): Promise<void> | void;
};

export function createWrite({
  store,
  now,
  stampTime,
  save,
}: WriteOptions): Write {
  const inTurn = pLimit(1);

  function context(): WriteContext {
    const state = store.getState();
    return {
      ...state,
      today: dayOf(now()),
      author: { authorId: state.user.id, authorName: state.user.displayName },
      stamp: (shown) => ({
        updatedAt: stampAfter(shown?.updatedAt ?? null, stampTime()),
        version: UNSENT_VERSION,
      }),
    };
  }

  return (makeDraft) =>
    inTurn(async () => {
      const draft = makeDraft(context());
      if (!draft) return;
      const { student, goalLabel, change, shown } = draft;
      await save({
        student: student && {
          id: student.id,
          displayName: student.displayName,
        },
        goalLabel,
        change: parseInput(changeSchema, change),
        replaces: shown?.updatedAt ?? null,
      });
    });
}
