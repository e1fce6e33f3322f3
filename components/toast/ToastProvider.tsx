import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

const TOAST_DURATION_MS = 10_000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export const CurrentToastContext = createContext<Toast | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

/** Holds the toast at the root, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return undefined;
    // The system keyboard would cover the toast until it expires.
    if (toast.action || toast.isError) Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
