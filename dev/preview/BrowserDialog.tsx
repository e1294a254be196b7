import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

import { createPortal } from "react-dom";

import "./dialog.css";

type DialogProps = { title: string; onDismiss(): void; children: ReactNode };

/** Stands in for a dialog that the phone's system draws. It shows while it is mounted. */
export function BrowserDialog({
  title,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => dialog.current?.showModal(), []);

  return createPortal(
    <dialog ref={dialog} aria-label={title} onClose={onDismiss}>
      <h2>{title}</h2>
      {children}
    </dialog>,
    document.body,
  );
}
