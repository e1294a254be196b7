import { createContext } from "react";

import type { Client } from "@jotwren/sync/clientTypes";
import type {
  Logbook,
  LogbookState,
  StudentFile,
} from "@jotwren/sync/logbookTypes";
import { useStore } from "zustand";

import type { Ports } from "../ports";
import { useRequiredContext } from "./useRequiredContext";

export const PortsContext = createContext<Ports | null>(null);
export const ClientContext = createContext<Client | null>(null);
export const LogbookContext = createContext<Logbook | null>(null);
/** Null outside the demo classroom. */
export const DemoContext = createContext<{ exit(): void } | null>(null);

export function usePorts(): Ports {
  return useRequiredContext(PortsContext);
}

export function useClient(): Client {
  return useRequiredContext(ClientContext);
}

export function useLogbook(): Logbook {
  return useRequiredContext(LogbookContext);
}

export function useLogbookState<Slice>(
  select: (state: LogbookState) => Slice,
): Slice {
  return useStore(useLogbook().store, select);
}

/** Undefined once the student is deleted or access is withdrawn. */
export function useStudentFile(studentId: string): StudentFile | undefined {
  return useLogbookState((state) =>
    state.files.find((file) => file.student.id === studentId),
  );
}
