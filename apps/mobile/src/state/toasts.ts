import { createContext } from "react";

import type { LucideIcon } from "lucide-react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import { announce } from "../words/announce";
import { useRequiredContext } from "./useRequiredContext";

const TOAST_MS = 5000;

type ToastContent = {
  icon: LucideIcon;
  message: string;
  undo?: () => Promise<unknown>;
};
export type Toast = ToastContent & { id: number };

type Toasts = {
  showing: Toast[];
  /** Each toast has its own five seconds, whatever follows it. */
  show(content: ToastContent): void;
  dismiss(id: number): void;
};

export function createToasts(): StoreApi<Toasts> {
  let lastId = 0;
  return createStore<Toasts>((set, get) => ({
    showing: [],
    show(content) {
      const id = ++lastId;
      set({ showing: [...get().showing, { ...content, id }] });
      setTimeout(() => get().dismiss(id), TOAST_MS);
      announce(content.message);
    },
    dismiss(id) {
      set({ showing: get().showing.filter((toast) => toast.id !== id) });
    },
  }));
}

export const ToastsContext = createContext<StoreApi<Toasts> | null>(null);

export function useToasts<Slice>(select: (toasts: Toasts) => Slice): Slice {
  return useStore(useRequiredContext(ToastsContext), select);
}

export function useShowToast(): Toasts["show"] {
  return useToasts((toasts) => toasts.show);
}
