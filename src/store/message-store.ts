import { createStore, type StoreApi } from 'zustand';

import { LimitError } from '@/domain/limit-error';

export interface Toast {
  text: string;
  onUndo?: () => void;
}

interface MessageState {
  /** Disappears by itself. A new one replaces it. */
  toast: Toast | null;
  /** Each stays until the user dismisses it. */
  notices: string[];
}

export interface MessageStore extends StoreApi<MessageState> {
  showToast(text: string, onUndo?: () => void): void;
  hideToast(): void;
  showNotice(text: string): void;
  dismissNotice(text: string): void;
  /** Runs `edit`. If it exceeds a limit, shows that limit's message and returns false. */
  runWithinLimits(edit: () => void): boolean;
}

export function createMessageStore(): MessageStore {
  const store = createStore<MessageState>(() => ({ toast: null, notices: [] }));
  return {
    ...store,
    showToast: (text, onUndo) => store.setState({ toast: { text, onUndo } }),
    hideToast: () => store.setState({ toast: null }),
    showNotice: (text) =>
      store.setState(({ notices }) => ({ notices: [...new Set([...notices, text])] })),
    dismissNotice: (text) =>
      store.setState(({ notices }) => ({ notices: notices.filter((other) => other !== text) })),
    runWithinLimits(edit) {
      try {
        edit();
        return true;
      } catch (error) {
        if (!(error instanceof LimitError)) throw error;
        store.setState({ toast: { text: error.message } });
        return false;
      }
    },
  };
}
