import type { Question } from "@jotwren/mobile/src/ports";
import { createRoot } from "react-dom/client";

import { BrowserDialog } from "./BrowserDialog";

export async function confirm(question: Question): Promise<boolean> {
  const root = createRoot(document.createElement("div"));
  const confirmed = await new Promise<boolean>((answer) =>
    root.render(
      <BrowserDialog title={question.title} onDismiss={() => answer(false)}>
        <p>{question.message}</p>
        <footer>
          <button type="button" onClick={() => answer(false)}>
            {question.cancelLabel ?? "Cancel"}
          </button>
          <button
            type="button"
            className={question.destructive ? "destructive" : undefined}
            onClick={() => answer(true)}
          >
            {question.confirmLabel}
          </button>
        </footer>
      </BrowserDialog>,
    ),
  );
  root.unmount();
  return confirmed;
}
