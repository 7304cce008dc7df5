import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  /** Adds an Undo button. */
  onUndo?: () => void;
  /** Runs when the toast disappears without an undo. */
  onExpire?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, which expires. Null only dismisses it. */
export function showToast(toast: Toast | null): void {
  const previousToast = useToastStore.getState().toast;
  useToastStore.setState({ toast });
  previousToast?.onExpire?.();
}

export function undoToast(): void {
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  toast?.onUndo?.();
}
