import { useEffect, useEffectEvent, useState } from "react";

import type { Day } from "@jotwren/domain/days";
import { cleanText } from "@jotwren/domain/text";
import type { ShownChart } from "@jotwren/sync/logbookTypes";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { AppState } from "react-native";

import { useLogbook } from "../../state/contexts";
import { commentDraftKey, useDrafts } from "../../state/Drafts";
import { useExplainFailure } from "../../state/failures";
import { useShowToast } from "../../state/toasts";

type CommentDraft = { text: string; setText(text: string): void };

/** The text in a day's comment field. It is saved when the field goes, however that happens. */
export function useCommentDraft(
  chart: ShownChart,
  date: Day,
  savedText: string,
): CommentDraft {
  const logbook = useLogbook();
  const drafts = useDrafts().dayComments;
  const showToast = useShowToast();
  const explain = useExplainFailure();
  const key = commentDraftKey(chart.id, date);
  // Until the user types, the field follows the saved comment, which a colleague may change.
  const [typed, setTyped] = useState(drafts.getState()[key]);

  const save = useEffectEvent(async (): Promise<void> => {
    if (typed === undefined) return;
    try {
      if (cleanText(typed) !== savedText) {
        await logbook.setDayComment(chart.studentId, {
          chartId: chart.id,
          date,
          text: typed,
        });
      }
      drafts.setState({ [key]: undefined });
      setTyped((latest) => (latest === typed ? undefined : latest));
    } catch (error) {
      drafts.setState({ [key]: typed });
      showToast({
        icon: CircleAlert,
        message: `Comment not saved. ${explain(error)}`,
      });
    }
  });

  useEffect(() => {
    // An app in the background can be killed without notice.
    const leaving = AppState.addEventListener("change", (state) => {
      if (state !== "active") void save();
    });
    return () => {
      leaving.remove();
      void save();
    };
  }, []);

  return { text: typed ?? savedText, setText: setTyped };
}
