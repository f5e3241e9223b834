import { createContext, useCallback, useContext, useState } from 'react';
import { ConfirmDialog } from '../components/feedback/ConfirmDialog.js';

const DialogContext = createContext(null);

export function DialogProvider({ children }) {
  // iOS presents one modal at a time, so dialogs wait in a queue.
  const [dialogs, setDialogs] = useState([]);
  const [currentDialog] = dialogs;

  const showDialog = useCallback(
    (props) => new Promise((resolve) => setDialogs((queue) => [...queue, { props, resolve }])),
    [],
  );

  function answerDialog(isConfirmed) {
    setDialogs((queue) => queue.filter((dialog) => dialog !== currentDialog));
    currentDialog.resolve(isConfirmed);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {currentDialog && <ConfirmDialog {...currentDialog.props} onAnswer={answerDialog} />}
    </DialogContext>
  );
}

/** @returns {(props: object) => Promise<boolean>} Shows a `ConfirmDialog`, and resolves with the answer. */
export function useDialog() {
  return useContext(DialogContext);
}
