import { useToastStore } from '../context/ToastContext';
import type { ToastState } from '../context/toastStore';

/** `showToast` keeps its identity across renders. */
export function useToast(): Pick<ToastState, 'showToast'> {
  return useToastStore().getState();
}
