import type { ReactElement } from "react";

import { RefreshControl, type RefreshControlProps } from "react-native";

import { useLogbook } from "../../state/contexts";
import { useSubmission } from "../../state/useSubmission";
import { usePalette } from "../../theme/usePalette";

/** For a scrolling view's `refreshControl`. */
export function usePullToSync(): ReactElement<RefreshControlProps> {
  const logbook = useLogbook();
  const palette = usePalette();
  const pull = useSubmission();
  return (
    <RefreshControl
      refreshing={pull.busy}
      onRefresh={() => pull.run(logbook.sync)}
      tintColor={palette.muted}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}
