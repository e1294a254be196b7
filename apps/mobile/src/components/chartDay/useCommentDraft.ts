import { useEffect, useEffectEvent, useState } from "react";

import type { Day } from "@jotwren/domain/days";
import { LIMITS } from "@jotwren/domain/limits";
import { cleanText, textLength } from "@jotwren/domain/text";
import type { ShownChart } from "@jotwren/sync/logbookTypes";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { AppState } from "react-native";

import { useLogbook } from "../../state/contexts";
import { useDrafts } from "../../state/Drafts";
import { useToastFailure } from "../../state/failures";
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
  const toastFailure = useToastFailure();
  const key = `${chart.id} ${date}`;
  // Until the user types, the field follows the saved comment, which a colleague may change.
  const [typed, setTyped] = useState(drafts.get(key));

  function setText(text: string): void {
    setTyped(text);
    drafts.set(key, text);
  }

  const save = useEffectEvent(async (): Promise<void> => {
    const text = drafts.get(key);
    if (text === undefined) return;
    if (textLength(text) > LIMITS.dayComment) {
      showToast({
        icon: CircleAlert,
        message: "That comment is too long to save. It's kept as a draft.",
      });
      return;
    }
    try {
      if (cleanText(text) !== savedText) {
        await logbook.setDayComment(chart.studentId, {
          chartId: chart.id,
          date,
          text,
        });
      }
      if (drafts.get(key) === text) drafts.delete(key);
    } catch (error) {
      toastFailure(error);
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

  return { text: typed ?? savedText, setText };
}
