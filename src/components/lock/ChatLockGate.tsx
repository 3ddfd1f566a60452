import type { PropsWithChildren, ReactNode } from 'react';

export function ChatLockGate({ children }: PropsWithChildren<{ chatId: string }>): ReactNode {
  return children;
}
