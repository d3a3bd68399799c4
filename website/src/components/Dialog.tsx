import './Dialog.css';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { type ReactNode, useLayoutEffect, useRef } from 'react';

import { IconButton } from './IconButton';

interface DialogProps {
  title: string;
  className: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while mounted. Escape and a click outside it call onClose. */
export function Dialog({ title, className, onClose, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  // close() returns the focus to the opener only while the dialog is still in the document.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      className={`dialog ${className}`}
      onCancel={onClose}
      onClick={({ target, currentTarget }) => {
        if (target === currentTarget) onClose();
      }}
    >
      <div className="dialog__header">
        <h2 className="section-title">{title}</h2>
        <IconButton icon={faXmark} label="Close" onClick={onClose} />
      </div>
      {children}
    </dialog>
  );
}
