import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useState,
} from "react";

import type { Day } from "@jotwren/domain/days";
import { createStore, type StoreApi } from "zustand";

import type { NoteDraft } from "../components/note/noteDraft";
import { useRequiredContext } from "./useRequiredContext";

/** Text that is typed but not saved. It lasts while the app runs. */
type Drafts = {
  /** By student id. */
  notes: Map<string, NoteDraft>;
  /** Those that could not be saved, by `commentDraftKey`. */
  dayComments: StoreApi<Record<string, string | undefined>>;
};

export function commentDraftKey(chartId: string, date: Day): string {
  return `${chartId} ${date}`;
}

const DraftsContext = createContext<Drafts | null>(null);

export function DraftsProvider({ children }: PropsWithChildren): ReactNode {
  const [drafts] = useState<Drafts>(() => ({
    notes: new Map(),
    dayComments: createStore(() => ({})),
  }));
  return <DraftsContext value={drafts}>{children}</DraftsContext>;
}

export function useDrafts(): Drafts {
  return useRequiredContext(DraftsContext);
}
