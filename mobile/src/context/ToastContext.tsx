import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { Toast, type ToastProps } from '../components/ui/Toast';

export type ToastApi = {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  showInfo: (message: string) => void;
};

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<ToastApi | null>(null);

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const api = useMemo<ToastApi>(
    () => ({
      showSuccess: (message) => setToast({ message, tone: 'success' }),
      showError: (message) => setToast({ message, tone: 'error' }),
      showInfo: (message) => setToast({ message, tone: 'primary' }),
    }),
    [],
  );

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = use(ToastContext);
  if (!api) {
    throw new Error('useToast must be called inside ToastProvider.');
  }
  return api;
}
