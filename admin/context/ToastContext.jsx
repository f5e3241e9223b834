import { createContext, useContext, useState } from 'react';
import { Toast } from '../components/feedback/Toast.jsx';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  function showToast(message) {
    setToast({ message, key: performance.now() });
  }

  return (
    <ToastContext value={showToast}>
      {children}
      <div role="status">
        {toast && <Toast key={toast.key} message={toast.message} onHidden={() => setToast(null)} />}
      </div>
    </ToastContext>
  );
}

/** @returns {(message: string) => void} */
export function useToast() {
  return useContext(ToastContext);
}
