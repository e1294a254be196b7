import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useState,
} from "react";

import type { NoteDraft } from "../components/note/noteDraft";
import { useRequiredContext } from "./useRequiredContext";

/** Text that is typed but not saved. It lasts while the app runs. */
type Drafts = {
  /** By student id. */
  notes: Map<string, NoteDraft>;
  /** By chart id and day. */
  dayComments: Map<string, string>;
};

const DraftsContext = createContext<Drafts | null>(null);

export function DraftsProvider({ children }: PropsWithChildren): ReactNode {
  const [drafts] = useState<Drafts>(() => ({
    notes: new Map(),
    dayComments: new Map(),
  }));
  return <DraftsContext value={drafts}>{children}</DraftsContext>;
}

export function useDrafts(): Drafts {
  return useRequiredContext(DraftsContext);
}
