import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import './systemDialog.css';

interface SystemDialogProps {
  title: string;
  /** Called when Escape is pressed. */
  onCancel: () => void;
  children: ReactNode;
}

export function SystemDialog({ title, onCancel, children }: SystemDialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className="system"
      aria-label={title}
      onCancel={() => onCancel()}
      // React bubbles events through a portal to the app's pressables.
      onClick={event => event.stopPropagation()}
      onKeyDown={event => event.stopPropagation()}
    >
      <h2>{title}</h2>
      {children}
    </dialog>,
    document.body,
  );
}
