import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createToastStore, type ToastStore } from './toastStore';

const ToastContext = createContext<ToastStore | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore(): ToastStore {
  const store = useContext(ToastContext);
  if (store === null) {
    throw new Error('useToastStore was called outside ToastProvider');
  }
  return store;
}
