import { create } from 'zustand';

export interface Toast {
  message: string;
  /** Further lines under the message. */
  details?: readonly string[];
  isError?: boolean;
  action?: { label: string; run(): void | Promise<void> };
}

const SHOWN_MS = 5_000;
const SHOWN_WITH_ACTION_MS = 10_000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function hideToast(toast: Toast): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  setTimeout(() => hideToast(toast), toast.action || toast.isError ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
}
