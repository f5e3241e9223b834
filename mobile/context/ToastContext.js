import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/feedback/Toast.js';
import { getErrorMessage } from '../utils/errorMessages/index.js';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, { isError = false } = {}) => {
    setToast({ message, isError });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** @returns {(message: string, options?: { isError: boolean }) => void} */
export function useToast() {
  return useContext(ToastContext);
}

/** @returns {(error: object) => void} Shows `error` in the user's words. */
export function useErrorToast() {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { isError: true });
}
