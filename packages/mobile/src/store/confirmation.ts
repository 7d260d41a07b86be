import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({ confirmation: null }));

/** Shows the confirmation dialog and resolves with the user's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation: { ...options, resolve } }));
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}
