import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

export type CloseSheet<Value> = (value?: Value) => void;

/** Replaces any open sheet. Resolves with the value given to `close`, or `undefined` if dismissed. */
export type OpenSheet = <Value = void>(
  renderContent: (close: CloseSheet<Value>) => ReactNode,
) => Promise<Value | undefined>;

export type ShowToast = (message: string, tone?: 'success' | 'error') => void;

export const SheetContext = createContext<OpenSheet | undefined>(undefined);
export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(SheetContext);
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
