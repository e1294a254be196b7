import { useCallback } from "react";

import { Problem } from "@jotwren/sync/problem";
import CircleAlert from "lucide-react-native/icons/circle-alert";

import { usePorts } from "./contexts";
import { useShowToast } from "./toasts";

/** Puts an error into words for the user. One that is not a `Problem` is a bug, and is reported. */
export function useExplainFailure(): (error: unknown) => string {
  const { crashReports } = usePorts();
  return useCallback(
    (error) => {
      if (error instanceof Problem) return error.message;
      crashReports.capture(error);
      return "Something went wrong. Try again.";
    },
    [crashReports],
  );
}

/** For an action that has no form to show its error in. */
export function useToastFailure(): (error: unknown) => void {
  const explain = useExplainFailure();
  const showToast = useShowToast();
  return useCallback(
    (error) => showToast({ icon: CircleAlert, message: explain(error) }),
    [explain, showToast],
  );
}
