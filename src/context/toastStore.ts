import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

const MAX_TOAST_COUNT = 3;

export interface ToastOptions {
  message: string;
  /** A second line, such as the property's name. */
  detail?: string;
  icon?: MaterialDesignIconsIconName;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface Outlet {
  id: string;
  isModal: boolean;
}

export interface ToastState {
  toasts: Toast[];
  outlets: Outlet[];
  /** A toast with the same text is replaced. */
  showToast: (options: ToastOptions) => void;
  dismissToast: (toastId: number) => void;
  /** Returns the function that removes the outlet. */
  registerOutlet: (outlet: Outlet) => () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function getToastText({ message, detail }: ToastOptions): string {
  return detail === undefined ? message : `${message}\n${detail}`;
}

/** A native modal covers every screen, so the newest modal outlet takes precedence. */
export function getActiveOutletId({ outlets }: ToastState): string | undefined {
  const modalOutlets = outlets.filter(outlet => outlet.isModal);
  return (modalOutlets.at(-1) ?? outlets.at(-1))?.id;
}

export function createToastStore(): ToastStore {
  let nextToastId = 0;
  return createStore<ToastState>(setState => ({
    toasts: [],
    outlets: [],
    showToast(options) {
      const text = getToastText(options);
      AccessibilityInfo.announceForAccessibility(text);
      setState(({ toasts }) => ({
        toasts: [
          ...toasts.filter(toast => getToastText(toast) !== text),
          { ...options, id: nextToastId++ },
        ].slice(-MAX_TOAST_COUNT),
      }));
    },
    dismissToast(toastId) {
      setState(({ toasts }) => ({
        toasts: toasts.filter(toast => toast.id !== toastId),
      }));
    },
    registerOutlet(outlet) {
      setState(({ outlets }) => ({ outlets: [...outlets, outlet] }));
      return () =>
        setState(({ outlets }) => ({
          outlets: outlets.filter(other => other !== outlet),
        }));
    },
  }));
}
