import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';

import { SECOND_MS } from '@domain/time';

import { Notice, type NoticeContent } from './Notice';

const TOAST_DURATION_MS = 4 * SECOND_MS;

type ShowToast = (content: NoticeContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<NoticeContent>();

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Notice {...toast} onDismiss={() => setToast(undefined)} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast was called outside ToastProvider');
  }
  return showToast;
}
