import { createContext, useContext } from 'react';

export type ToastTone = 'success' | 'info' | 'danger';
export type ShowToast = (message: string, tone?: ToastTone) => void;

// The default lets a button render outside UiProvider, as in the error boundary's fallback.
export const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
