import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../components/Toast.js';
import { ToastContext } from '../hooks/contexts.js';

const TOAST_MS = 6000;

export default function ToastProvider({ children }) {
  // An object, so that the same message twice restarts the timer.
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast(message && { message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(setToast, TOAST_MS, null);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}
